import {FUNCTIONS_REGION} from '@domain/callables/common';
import {getPorts, LOOPBACK_HOST, PROJECT_ID, type Ports} from '../ports';

export function getPortOffset(): number {
  return Number(process.env.OYENKO_PORT_OFFSET ?? 0);
}

export function getStackPorts(): Ports {
  return getPorts(getPortOffset());
}

export function getLocalUrl(portName: keyof Ports): string {
  return `http://${LOOPBACK_HOST}:${getStackPorts()[portName]}`;
}

export function getFunctionsBaseUrl(): string {
  return `${getLocalUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Directs the Admin SDK, in this process and its children, to the local emulators. */
export function setEmulatorEnvironment(): void {
  const ports = getStackPorts();
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
