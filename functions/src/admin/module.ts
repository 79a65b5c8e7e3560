import {z} from 'zod';
import {MAX_REASON_LENGTH, type AdminCallables} from '@domain/callables/admin';
import {TEXT_LIMITS} from '@domain/text';
import {createCampus, saveLandmark, updateCampus, updateTariff} from '../campuses/campusEditing';
import {campusDetailsSchema, landmarkSettingsSchema, tariffSchema} from '../campuses/campusSchemas';
import {createLineSchema, idSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {getCampusOverview} from './overview';
import {reinstateUser, suspendUser} from './suspension';
import {reviewDriverApplication, reviewIdNumber, revokeIdVerification} from './verification';

const campusTargetSchema = z.object({campusId: idSchema});
const userTargetSchema = campusTargetSchema.extend({userId: idSchema});
const reasonSchema = createLineSchema(MAX_REASON_LENGTH);
const scopeSchema = z.enum(['account', 'driving']);
const reviewSchema = userTargetSchema.extend({
  submittedAt: z.int().min(0),
  decision: z.discriminatedUnion('outcome', [
    z.object({outcome: z.literal('approve')}),
    z.object({outcome: z.literal('reject'), reason: reasonSchema}),
  ]),
});

export const adminModule: ServerModule<AdminCallables> = {
  callables: {
    getCampusOverview: {access: 'admin', schema: campusTargetSchema, handler: getCampusOverview},
    reviewIdNumber: {
      access: 'admin',
      schema: reviewSchema.extend({name: createLineSchema(TEXT_LIMITS.name)}),
      handler: reviewIdNumber,
    },
    revokeIdVerification: {
      access: 'admin',
      schema: userTargetSchema.extend({reason: reasonSchema}),
      handler: revokeIdVerification,
    },
    reviewDriverApplication: {
      access: 'admin',
      schema: reviewSchema,
      handler: reviewDriverApplication,
    },
    suspendUser: {
      access: 'admin',
      schema: userTargetSchema.extend({scope: scopeSchema, reason: reasonSchema}),
      handler: suspendUser,
    },
    reinstateUser: {
      access: 'admin',
      schema: userTargetSchema.extend({scope: scopeSchema}),
      handler: reinstateUser,
    },
    createCampus: {
      access: 'admin',
      schema: campusTargetSchema.extend({
        newCampusId: idSchema,
        details: campusDetailsSchema,
        tariff: tariffSchema,
      }),
      handler: createCampus,
    },
    updateCampus: {
      access: 'admin',
      schema: campusTargetSchema.extend({details: campusDetailsSchema}),
      handler: updateCampus,
    },
    updateTariff: {
      access: 'admin',
      schema: campusTargetSchema.extend({tariff: tariffSchema}),
      handler: updateTariff,
    },
    saveLandmark: {
      access: 'admin',
      schema: campusTargetSchema.extend({
        landmarkId: idSchema,
        landmark: landmarkSettingsSchema.extend({isActive: z.boolean()}),
      }),
      handler: saveLandmark,
    },
  },
};
