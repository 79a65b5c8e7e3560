import {z} from 'zod';

const httpsUrlSchema = z.url({protocol: /^https$/});

// A deployed secret cannot be absent, so `disabled` stands for a currency that is not in use.
const paystackKeySchema = z
  .string()
  .regex(/^(sk_(test|live)_\w+|disabled)$/)
  .transform(key => (key === 'disabled' ? undefined : key));

const secretsSchema = z.object({
  SIGN_IN_CODE_KEY: z.string().min(32),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  SMS_API_KEY: z.string().min(1),
  PAYSTACK_SECRET_KEY_NGN: paystackKeySchema,
  PAYSTACK_SECRET_KEY_GHS: paystackKeySchema,
});

const environmentSchema = secretsSchema.extend({
  EMAIL_FROM: z.string().min(1),
  SMS_ENDPOINT_URL: httpsUrlSchema,
  PAYSTACK_CUSTOMER_DOMAIN: z.string().regex(z.regexes.domain),
  FUNCTIONS_BASE_URL: httpsUrlSchema.transform(url => url.replace(/\/$/, '')),
});

export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Throws an error that names each missing or invalid variable, without its value. */
export function readEnvironment(variables: NodeJS.ProcessEnv): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid secrets or settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
