import {z} from 'zod';

const httpsUrlSchema = z.url({protocol: /^https$/});

const secretsSchema = z.object({
  SIGN_IN_CODE_KEY: z.string().min(32),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  SMS_API_KEY: z.string().min(1),
});

const environmentSchema = secretsSchema.extend({
  EMAIL_FROM: z.string().min(1),
  SMS_ENDPOINT_URL: httpsUrlSchema,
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
