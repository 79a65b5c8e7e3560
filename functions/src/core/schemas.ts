import {z} from 'zod';
import {PIN_LENGTH} from '@domain/tripRules';
import {normalizeLine, TEXT_LIMITS} from '@domain/text';

/** A document id. It cannot contain `/`, so it cannot address another collection. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
export const noFieldsSchema = z.strictObject({});
export const amountSchema = z.int().min(0).max(100_000_000_000);
export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export const pinAttemptSchema = z.object({
  pin: z.string().regex(new RegExp(`^\\d{${PIN_LENGTH}}$`)),
  attemptId: idSchema,
});
export const ratingSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: z.string().trim().max(TEXT_LIMITS.ratingComment),
});

/** One line of user text, normalised, with 1 to `maxLength` characters. */
export function createLineSchema(maxLength: number): z.ZodType<string> {
  // The first limit refuses oversized input before the cost of normalising it.
  return z
    .string()
    .max(maxLength * 4)
    .transform(normalizeLine)
    .pipe(z.string().min(1).max(maxLength));
}
