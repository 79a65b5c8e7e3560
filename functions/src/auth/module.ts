import {z} from 'zod';
import type {SignInCallables} from '@domain/callables/signIn';
import {MAX_ID_NUMBER_LENGTH} from '@domain/idNumber';
import {TEXT_LIMITS} from '@domain/text';
import {createLineSchema, idSchema, noFieldsSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {completeOnboarding} from '../users/completeOnboarding';
import {requestSignInCode, verifySignInCode} from './signInCodes';

const addressSchema = z.string().max(254);
const destinationSchema = z.discriminatedUnion('channel', [
  z.object({channel: z.literal('email'), address: addressSchema}),
  z.object({
    channel: z.literal('phone'),
    address: addressSchema,
    countryCode: z.enum(['NG', 'GH']),
  }),
]);

export const signInModule: ServerModule<SignInCallables> = {
  callables: {
    requestSignInCode: {
      access: 'public',
      schema: z.object({destination: destinationSchema}),
      handler: requestSignInCode,
    },
    verifySignInCode: {
      access: 'public',
      schema: z.object({
        destination: destinationSchema,
        code: z.string().max(20),
        requestId: idSchema,
      }),
      handler: verifySignInCode,
    },
    completeOnboarding: {
      access: 'session',
      schema: z.object({
        name: createLineSchema(TEXT_LIMITS.name),
        campusId: idSchema,
        role: z.enum(['student', 'staff', 'guest']),
        idNumber: createLineSchema(MAX_ID_NUMBER_LENGTH).nullable(),
      }),
      handler: completeOnboarding,
    },
    // `invokeCallable` performs the session check before it calls any handler.
    checkSession: {access: 'user', schema: noFieldsSchema, handler: () => Promise.resolve()},
  },
};
