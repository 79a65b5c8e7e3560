import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@domain/time';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const destination = {channel: 'phone', countryCode: 'NG', address: '0802 123 4567'};

async function requestCode(target = destination) {
  await backend.call(null, 'requestSignInCode', {destination: target});
  return backend.messages.at(-1).text.slice(0, 6);
}

function verifyCode(code, {requestId = 'request1', target = destination} = {}) {
  return backend.call(null, 'verifySignInCode', {destination: target, code, requestId});
}

function decodeToken({token}) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

test.each([
  ['phone', 'NG', '0802 123 4567', '+2348021234567'],
  ['phone', 'NG', '+234 (0) 802-123-4567', '+2348021234567'],
  ['phone', 'NG', '+233 24 123 4567', '+233241234567'],
  ['phone', 'GH', '024 123 4567', '+233241234567'],
  ['email', 'NG', ' Ada@Example.COM ', 'ada@example.com'],
])('sends a %s code (%s) typed as "%s" to %s', async (channel, countryCode, address, expected) => {
  await requestCode({channel, countryCode, address});

  expect(backend.messages[0].address).toBe(expected);
});

test('refuses a number outside Nigeria and Ghana', async () => {
  await expect(requestCode({...destination, address: '+44 7400 123456'})).rejects.toMatchObject({
    code: 'invalidPhone',
  });
});

test('stores neither the code nor the address', async () => {
  const code = await requestCode();

  const [document] = (await backend.store.firestore.collection('signInCodes').get()).docs;

  expect(document.data().codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(document.data())).not.toContain(code);
  expect(document.id).not.toContain('8021234567');
});

test('accepts a code pasted with spaces', async () => {
  const code = await requestCode();

  const reply = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(decodeToken(reply).uid).toEqual(expect.any(String));
});

test('puts campusId in the token of a returning user', async () => {
  const user = await backend.createRider({email: 'ada@example.com'});
  const target = {channel: 'email', address: 'ada@example.com'};

  const reply = await verifyCode(await requestCode(target), {target});

  expect(decodeToken(reply)).toMatchObject({uid: user.id, claims: {campusId: backend.campus.id}});
});

test('refuses a code after 10 minutes', async () => {
  const code = await requestCode();
  backend.advanceClock(10 * MINUTE_MS);

  await expect(verifyCode(code)).rejects.toMatchObject({code: 'codeWrongOrExpired'});
});

test('refuses the right code after five wrong tries', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(verifyCode('wrong')).rejects.toMatchObject({code: 'codeWrongOrExpired'});
  }

  await expect(verifyCode(code)).rejects.toMatchObject({code: 'codeWrongOrExpired'});
});

test('refuses a used code in another request', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expect(verifyCode(code, {requestId: 'request2'})).rejects.toMatchObject({
    code: 'codeWrongOrExpired',
  });
});

test('signs the same user in when a verification is retried', async () => {
  const code = await requestCode();
  const firstReply = await verifyCode(code);

  const secondReply = await verifyCode(code);

  expect(decodeToken(secondReply).uid).toBe(decodeToken(firstReply).uid);
});

test('sends no second code within 30 s', async () => {
  await requestCode();
  backend.advanceClock(29 * SECOND_MS);

  await requestCode();

  expect(backend.messages).toHaveLength(1);
});

test('refuses a sixth code within an hour', async () => {
  for (let codeCount = 0; codeCount < 5; codeCount++) {
    await requestCode();
    backend.advanceClock(HOUR_MS / 6);
  }

  await expect(requestCode()).rejects.toMatchObject({code: 'rateLimited', details: {minutes: 10}});
});

test('allows a new request at once after the sender fails', async () => {
  const workingSender = backend.dependencies.smsSender;
  backend.dependencies.smsSender = {send: () => Promise.reject(new Error('Unavailable'))};
  await expect(requestCode()).rejects.toMatchObject({code: 'codeNotSent'});
  backend.dependencies.smsSender = workingSender;

  await requestCode();

  expect(backend.messages).toHaveLength(1);
});
