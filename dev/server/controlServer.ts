import {once} from 'node:events';
import express from 'express';
import {userPaths} from '@domain/documents/user';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import type {ControlState, ReceivedMessage} from '../controlProtocol';
import {LOOPBACK_HOST} from '../ports';
import type {AdjustableClock} from './AdjustableClock';
import {CLOCK_DOCUMENT_PATH} from './devDependencies';
import {getStackPorts} from './environment';
import {startMailServer} from './mailServer';
import {runScheduledJobs} from './scheduler';
import {SimulatedDrivers} from './simulation/SimulatedDrivers';

const MAX_MESSAGE_COUNT = 200;

/** Serves the dev panel's controls, and receives the SMS and e-mail that the functions send. */
export async function startControlServer(
  dependencies: ServerDependencies,
  clock: AdjustableClock,
): Promise<void> {
  const {store, auth} = dependencies;
  const ports = getStackPorts();
  const simulatedDrivers = new SimulatedDrivers(dependencies);
  let messages: ReceivedMessage[] = [];

  function recordMessage(address: string, text: string): void {
    messages = [{address, text}, ...messages].slice(0, MAX_MESSAGE_COUNT);
  }

  const app = express().use(express.json());
  app.post('/sms', (request, response) => {
    recordMessage(request.body.to, request.body.text);
    response.json({});
  });
  app.get('/state', (_request, response) => {
    response.json({
      messages,
      now: clock.now(),
      clockOffsetMs: clock.offsetMs,
      isDriverSimulated: simulatedDrivers.isRunning,
    } satisfies ControlState);
  });
  app.post('/token', async (request, response) => {
    const {id, campusId} = await store.getRequired(userPaths.user(request.body.userId));
    response.json({token: await auth.createCustomToken(id, {campusId})});
  });
  app.post('/clock', async (request, response) => {
    clock.offsetMs += request.body.advanceMs;
    await store.set(CLOCK_DOCUMENT_PATH, {offsetMs: clock.offsetMs});
    await runScheduledJobs(dependencies);
    response.json({});
  });
  app.post('/simulated-driver', async (request, response) => {
    await (request.body.isEnabled ? simulatedDrivers.start() : simulatedDrivers.stop());
    response.json({});
  });

  await startMailServer(ports.smtp, recordMessage);
  await once(app.listen(ports.control, LOOPBACK_HOST), 'listening');
}
