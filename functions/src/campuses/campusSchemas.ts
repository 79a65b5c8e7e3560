import {z} from 'zod';
import {LANDMARK_CATEGORIES} from '@domain/documents/campus';
import {TEXT_LIMITS} from '@domain/text';
import {amountSchema, coordinatesSchema, createLineSchema, idSchema} from '../core/schemas';

export const campusSettingsSchema = z.object({
  id: idSchema,
  name: createLineSchema(TEXT_LIMITS.name),
  shortName: createLineSchema(12),
  city: createLineSchema(TEXT_LIMITS.name),
  countryCode: z.enum(['NG', 'GH']),
  idRegex: z.string().min(1).max(200),
  staffIdRegex: z.string().min(1).max(200),
  idExample: createLineSchema(40),
  securityPhone: createLineSchema(20).nullable(),
  roadDistanceFactor: z.number().min(1).max(3),
  tariff: z.object({
    baseFare: amountSchema.min(100),
    perKmFare: amountSchema,
    charterMultiplier: z.number().min(1).max(10),
    guestSurchargePct: z.int().min(0).max(100),
    urgentSurcharge: amountSchema,
    cancellationFee: amountSchema,
    cashRoundingUnit: amountSchema.min(1),
  }),
});

export const landmarkSettingsSchema = coordinatesSchema.extend({
  name: createLineSchema(TEXT_LIMITS.name),
  category: z.enum(LANDMARK_CATEGORIES),
  aliases: z.array(createLineSchema(TEXT_LIMITS.name)).max(10),
  isPopular: z.boolean(),
});

export type CampusSettings = z.infer<typeof campusSettingsSchema>;
export type LandmarkSettings = z.infer<typeof landmarkSettingsSchema>;
