import type {ControlState} from '../controlProtocol';
import {createDevDependencies} from '../server/devDependencies';
import {getLocalUrl} from '../server/environment';
import {TestBackend} from './TestBackend';
import type {CampusSeed} from './testCampus';

/**
 * A backend on the project that the Functions emulator serves, for screen tests and flows. Tests
 * run in parallel on it with the real clock, so they backdate a document instead of advancing time.
 */
export async function createSharedBackend(campusSeed?: CampusSeed): Promise<TestBackend> {
  const backend = new TestBackend(createDevDependencies({now: Date.now}));
  await backend.createDefaultCampus(campusSeed);
  return backend;
}

/** The latest sign-in code that the local SMTP or SMS server received for `address`. */
export async function readSignInCode(address: string): Promise<string | undefined> {
  const {messages} = (await (
    await fetch(`${getLocalUrl('control')}/state`)
  ).json()) as ControlState;
  return messages.find(message => message.address === address)?.text.match(/\d{6}/)?.[0];
}
