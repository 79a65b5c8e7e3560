import {z} from 'zod';
import type {DisputeCallables} from '@domain/callables/disputes';
import {MAX_DECISION_REASON_LENGTH} from '@domain/disputeRules';
import {BOOKING_TYPES} from '@domain/documents/booking';
import {REPORT_REASONS} from '@domain/documents/dispute';
import {TEXT_LIMITS} from '@domain/text';
import {amountSchema, createLineSchema, idSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {decideDispute} from './decideDispute';
import {getDisputeDetails, getDisputeEvidence, listSafetyDisputes} from './disputeReview';
import {getReportContext, openDispute} from './reports';

const referenceSchema = z.object({
  refType: z.enum([...BOOKING_TYPES, 'topup', 'withdrawal']),
  refId: idSchema,
});
// A dispute's id is its reference's type and id, so it can be longer than `idSchema` allows.
const targetSchema = z.object({
  campusId: idSchema,
  disputeId: z.string().regex(/^[A-Za-z0-9][\w-]{0,140}$/),
});

export const disputeModule: ServerModule<DisputeCallables> = {
  callables: {
    getReportContext: {access: 'user', schema: referenceSchema, handler: getReportContext},
    openDispute: {
      access: 'user',
      schema: referenceSchema.extend({
        reportId: idSchema,
        reason: z.enum(REPORT_REASONS),
        text: z.string().trim().min(1).max(TEXT_LIMITS.message),
        imageId: idSchema.nullable(),
      }),
      handler: openDispute,
    },
    listSafetyDisputes: {
      access: 'admin',
      schema: z.object({campusId: idSchema}),
      handler: listSafetyDisputes,
    },
    getDisputeDetails: {access: 'admin', schema: targetSchema, handler: getDisputeDetails},
    getDisputeEvidence: {access: 'admin', schema: targetSchema, handler: getDisputeEvidence},
    decideDispute: {
      access: 'admin',
      schema: targetSchema.extend({
        decisionId: idSchema,
        reportCount: z.int().min(0).max(100),
        refundAmount: amountSchema,
        reason: createLineSchema(MAX_DECISION_REASON_LENGTH),
      }),
      handler: decideDispute,
    },
  },
};
