import {z} from 'zod';
import {MAX_PHONE_LENGTH, MAX_SHORT_NAME_LENGTH, normalizeSecurityPhone} from '@domain/campusRules';
import {LANDMARK_CATEGORIES} from '@domain/documents/campus';
import {MAX_ID_NUMBER_LENGTH} from '@domain/idNumber';
import {MAX_PATTERN_LENGTH} from '@domain/idPattern';
import {TEXT_LIMITS} from '@domain/text';
import {coordinatesSchema, createLineSchema, idSchema} from '../core/schemas';

// These schemas bound the types and sizes. domain/campusRules.ts checks the values.

const patternSchema = z.string().trim().max(MAX_PATTERN_LENGTH);

export const tariffSchema = z.strictObject({
  baseFare: z.number(),
  perKmFare: z.number(),
  charterMultiplier: z.number(),
  guestSurchargePct: z.number(),
  urgentSurcharge: z.number(),
  cancellationFee: z.number(),
  cashRoundingUnit: z.number(),
});

export const campusDetailsSchema = z.strictObject({
  name: createLineSchema(TEXT_LIMITS.name),
  shortName: createLineSchema(MAX_SHORT_NAME_LENGTH),
  city: createLineSchema(TEXT_LIMITS.name),
  countryCode: z
    .string()
    .max(8)
    .trim()
    .toUpperCase()
    .pipe(z.enum(['NG', 'GH'])),
  center: coordinatesSchema,
  idRegex: patternSchema,
  staffIdRegex: patternSchema,
  idExample: createLineSchema(MAX_ID_NUMBER_LENGTH),
  securityPhone: z
    .string()
    .max(MAX_PHONE_LENGTH)
    .transform(normalizeSecurityPhone)
    .nullable()
    .default(null),
  roadDistanceFactor: z.number(),
});

/** The JSON file of an import, which takes the centre from the landmarks. */
export const campusSettingsSchema = campusDetailsSchema
  .omit({center: true})
  .extend({id: idSchema, tariff: tariffSchema});

export const landmarkSettingsSchema = coordinatesSchema.extend({
  name: createLineSchema(TEXT_LIMITS.name),
  category: z.enum(LANDMARK_CATEGORIES),
  aliases: z.array(createLineSchema(TEXT_LIMITS.name)).max(100),
  isPopular: z.boolean(),
});

export type CampusSettings = z.infer<typeof campusSettingsSchema>;
