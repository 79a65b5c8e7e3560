export const PROJECT_ID = 'demo-oyenko';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  preview: 5173,
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  functionsInspector: 9229,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
  smtp: 2525,
  control: 4100,
  gateway: 4200,
};

export type Ports = typeof BASE_PORTS;

/** Stacks whose offsets are different multiples of 1,000 can run side by side. */
export function getPorts(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}
