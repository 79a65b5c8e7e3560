import {inspect} from 'node:util';
import * as logger from 'firebase-functions/logger';
import {tripPaths} from '@domain/documents/trip';
import {backend} from '../../../dev/testing/handlerBackend';
import {gateway, setUpPaymentBackend} from '../../../dev/testing/paymentBackend';
import {arrangeWithdrawal, GTBANK_ACCOUNT} from '../../../dev/testing/paymentFixtures';

jest.mock('firebase-functions/logger');

const NATIONAL_NUMBER = '8031234567';
const DESTINATION = {channel: 'phone', address: `0${NATIONAL_NUMBER}`, countryCode: 'NG'} as const;

setUpPaymentBackend();
beforeEach(() => jest.clearAllMocks());

/** Everything logged so far, and the error of `call`, which the function or the app can log. */
async function collectOutput(call: Promise<unknown>) {
  const error = await call.then(
    () => 'no error',
    cause => `${cause.code}: ${cause.message} ${inspect(cause.details)}`,
  );
  const entries = [logger.debug, logger.info, logger.log, logger.warn, logger.error].flatMap(log =>
    jest.mocked(log).mock.calls.flat(),
  );
  return [error, ...entries.map(entry => inspect(entry, {depth: null}))].join('\n');
}

test('logs neither the phone number nor the code when a sender’s error quotes both', async () => {
  let code = '';
  backend.dependencies.smsSender = {
    async send(phoneNumber, text) {
      code = text.slice(0, 6);
      throw new Error(`Rejected "${text}" for ${phoneNumber}.`);
    },
  };

  const output = await collectOutput(
    backend.call(null, 'requestSignInCode', {destination: DESTINATION}),
  );

  expect(output).toContain('Sending a code failed');
  expect(output).not.toContain(NATIONAL_NUMBER);
  expect(output).not.toContain(code);
});

test('logs neither the phone number nor the code of an expired sign-in', async () => {
  await backend.call(null, 'requestSignInCode', {destination: DESTINATION});
  const code = backend.messages[0]!.text.slice(0, 6);
  backend.advanceClock(600_000);

  const output = await collectOutput(
    backend.call(null, 'verifySignInCode', {destination: DESTINATION, code, requestId: 'first'}),
  );

  expect(output).toContain('codeWrongOrExpired');
  expect(output).not.toMatch(new RegExp(`${NATIONAL_NUMBER}|${code}`));
});

test('logs neither PIN after a wrong attempt', async () => {
  const {driver, trip} = await backend.createRide('arriving');
  await backend.store.update(tripPaths.pins(trip), {start: '4821'});
  const pinAttempt = {pin: '7305', attemptId: 'first'};

  const output = await collectOutput(
    backend.call(driver, 'startTrip', {...trip, pinAttempt, imageId: null}),
  );

  expect(output).toContain('wrongPin');
  expect(output).not.toMatch(/4821|7305/);
});

test('logs no push token when it is refused', async () => {
  const rider = await backend.createRider();
  const token = 'device-token-'.repeat(400);

  const output = await collectOutput(backend.call(rider, 'registerPushToken', {token}));

  expect(output).toContain('invalidRequest');
  expect(output).not.toContain('device-token-');
});

test('logs no tracking token when another user asks for the link', async () => {
  const {rider, driver, trip} = await backend.createRide('accepted');
  const {url} = await backend.call(rider, 'createTrackingLink', trip);

  const output = await collectOutput(backend.call(driver, 'getTrackingLink', trip));

  expect(output).toContain('permissionDenied');
  expect(output).not.toContain(new URL(url).searchParams.get('token'));
});

test('logs no account number when the gateway fails to resolve it', async () => {
  const driver = await backend.createDriver();
  gateway.paystack.injectFault('/bank/resolve', 'serverError');

  const output = await collectOutput(backend.call(driver, 'resolveBankAccount', GTBANK_ACCOUNT));

  expect(output).toContain('gatewayUnavailable');
  expect(output).not.toContain(GTBANK_ACCOUNT.accountNumber);
});

test('logs no account number when a withdrawal is refused', async () => {
  const driver = await backend.createDriver({balance: 100_000});

  const output = await collectOutput(arrangeWithdrawal(backend, driver, 200_000));

  expect(output).toContain('insufficientBalance');
  expect(output).not.toContain(GTBANK_ACCOUNT.accountNumber);
});
