import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {readEnvironment} from '../environment';

const {BOOKING_MIN_INSTANCES: _optionalSetting, ...exampleSettings} = parseEnv(
  readFileSync('functions/.env.example', 'utf8'),
) as Record<string, string>;

const variables = {
  ...exampleSettings,
  SIGN_IN_CODE_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  SMS_API_KEY: 'sms-key',
  PAYSTACK_SECRET_KEY_NGN: 'sk_test_ngn',
  PAYSTACK_SECRET_KEY_GHS: 'disabled',
};

it('accepts the example settings together with the secrets', () => {
  expect(() => readEnvironment(variables)).not.toThrow();
});

it.each(Object.keys(variables))('names %s when it is missing', name => {
  expect(() => readEnvironment({...variables, [name]: undefined})).toThrow(name);
});

it('names every missing variable in one error', () => {
  const incompleteVariables = {...variables, SMTP_URL: undefined, EMAIL_FROM: undefined};
  expect(() => readEnvironment(incompleteVariables)).toThrow(/SMTP_URL[^]*EMAIL_FROM/);
});

it('keeps the value of an invalid secret out of the error', () => {
  expect(() => readEnvironment({...variables, SIGN_IN_CODE_KEY: 'hunter2'})).toThrow(
    expect.objectContaining({message: expect.not.stringContaining('hunter2')}),
  );
});
