import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {defineInt} from 'firebase-functions/params';
import {createHttpSmsSender} from './adapters/httpSmsSender';
import {createInboxPushSender} from './adapters/inboxPushSender';
import {PaystackGateway} from './adapters/paystack/PaystackGateway';
import {createSmtpEmailSender} from './adapters/smtpEmailSender';
import type {ServerDependencies} from './core/dependencies';
import {DocumentStore} from './core/DocumentStore';
import {createFunctions} from './createFunctions';
import {readEnvironment, SECRET_NAMES} from './environment';

let dependencies: ServerDependencies | undefined;

function createDependencies(): ServerDependencies {
  const environment = readEnvironment(process.env);
  const app = initializeApp();
  const clock = {now: Date.now};
  const store = new DocumentStore(getFirestore(app), clock);
  return {
    store,
    auth: getAuth(app),
    clock,
    emailSender: createSmtpEmailSender(environment.SMTP_URL, environment.EMAIL_FROM),
    smsSender: createHttpSmsSender(environment.SMS_ENDPOINT_URL, environment.SMS_API_KEY),
    pushSender: createInboxPushSender(store, clock),
    paymentGateway: new PaystackGateway({
      baseUrl: 'https://api.paystack.co',
      secretKeys: {
        NGN: environment.PAYSTACK_SECRET_KEY_NGN,
        GHS: environment.PAYSTACK_SECRET_KEY_GHS,
      },
      customerDomain: environment.PAYSTACK_CUSTOMER_DOMAIN,
      timeoutMs: 10_000,
      logFailure: logger.warn,
    }),
    settings: {
      signInCodeKey: environment.SIGN_IN_CODE_KEY,
      functionsBaseUrl: environment.FUNCTIONS_BASE_URL,
    },
  };
}

// The function names are computed, which only a CommonJS export can express.
module.exports = createFunctions(() => (dependencies ??= createDependencies()), {
  secrets: SECRET_NAMES,
  bookingMinInstances: defineInt('BOOKING_MIN_INSTANCES', {default: 0}),
});
