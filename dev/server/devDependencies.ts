import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Clock} from '@domain/time';
import {createHttpSmsSender} from '../../functions/src/adapters/httpSmsSender';
import {createInboxPushSender} from '../../functions/src/adapters/inboxPushSender';
import {createSmtpEmailSender} from '../../functions/src/adapters/smtpEmailSender';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {DocumentStore} from '../../functions/src/core/DocumentStore';
import {connectToFakePaystack} from '../gateway/gatewayServer';
import {LOOPBACK_HOST, PROJECT_ID} from '../ports';
import {
  getFunctionsBaseUrl,
  getLocalUrl,
  getStackPorts,
  setEmulatorEnvironment,
} from './environment';

export const CLOCK_DOCUMENT_PATH = 'dev/clock';

/** The production adapters, addressed to the emulators and the local fake services. */
export function createDevDependencies(clock: Clock, projectId = PROJECT_ID): ServerDependencies {
  setEmulatorEnvironment();
  const app = initializeApp({projectId}, `${projectId}-${Math.random()}`);
  const store = new DocumentStore(getFirestore(app), clock);
  const smtpUrl = `smtp://${LOOPBACK_HOST}:${getStackPorts().smtp}`;
  return {
    store,
    auth: getAuth(app),
    clock,
    emailSender: createSmtpEmailSender(smtpUrl, 'Oyenko <codes@oyenko.example>'),
    smsSender: createHttpSmsSender(`${getLocalUrl('control')}/sms`, 'dev-sms-key'),
    pushSender: createInboxPushSender(store, clock),
    paymentGateway: connectToFakePaystack(getLocalUrl('gateway')),
    settings: {signInCodeKey: 'dev-sign-in-code-key', functionsBaseUrl: getFunctionsBaseUrl()},
  };
}
