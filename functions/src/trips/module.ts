import {z} from 'zod';
import type {TripCallables} from '@domain/callables/trips';
import {DRIVER_CANCEL_REASONS, REQUESTER_CANCEL_REASONS} from '@domain/documents/trip';
import {MAX_SHARED_SEATS} from '@domain/fares';
import {TEXT_LIMITS} from '@domain/text';
import {
  amountSchema,
  coordinatesSchema,
  createLineSchema,
  idSchema,
  pinAttemptSchema,
  ratingSchema,
} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {setDriverOnline, setUserMode} from './driverPresence';
import {setFavouriteLandmark} from './favouriteLandmarks';
import {getDriverAvailability} from './getDriverAvailability';
import {rateTrip} from './rateTrip';
import {cancelTrip, confirmTripEnd} from './requesterActions';
import {requestDelivery, requestRide} from './requestTrip';
import {markArrived, markArrivedAtDropoff, reportNoShow, startParcelReturn} from './tripArrivals';
import {acceptTrip, withdrawFromTrip} from './tripAssignment';
import {completeTrip, startTrip} from './tripHandovers';
import {expireOverdueTrips, expireTrip} from './tripTimeouts';

export const tripReferenceSchema = z.object({kind: z.enum(['ride', 'delivery']), tripId: idSchema});
const bookingSchema = z.object({
  tripId: idSchema,
  pickupId: idSchema,
  dropoffId: idSchema,
  paymentMethod: z.enum(['wallet', 'cash']),
  expectedTotal: amountSchema,
});
const handoverSchema = tripReferenceSchema.extend({
  pinAttempt: pinAttemptSchema.nullable(),
  imageId: idSchema.nullable(),
});

export const tripModule: ServerModule<TripCallables> = {
  callables: {
    requestRide: {
      access: 'user',
      isLatencyCritical: true,
      schema: bookingSchema.extend({
        type: z.enum(['shared', 'charter']),
        seats: z.int().min(1).max(MAX_SHARED_SEATS),
      }),
      handler: requestRide,
    },
    requestDelivery: {
      access: 'user',
      schema: bookingSchema.extend({
        urgency: z.enum(['standard', 'urgent']),
        recipientName: createLineSchema(TEXT_LIMITS.name),
        description: createLineSchema(TEXT_LIMITS.itemDescription),
        imageId: idSchema.nullable(),
      }),
      handler: requestDelivery,
    },
    cancelTrip: {
      access: 'user',
      schema: tripReferenceSchema.extend({
        reason: z.enum(REQUESTER_CANCEL_REASONS),
        expectedFee: amountSchema,
      }),
      handler: cancelTrip,
    },
    confirmTripEnd: {access: 'user', schema: tripReferenceSchema, handler: confirmTripEnd},
    expireTrip: {access: 'user', schema: tripReferenceSchema, handler: expireTrip},
    rateTrip: {
      access: 'user',
      schema: tripReferenceSchema.extend(ratingSchema.shape),
      handler: rateTrip,
    },
    getDriverAvailability: {
      access: 'user',
      schema: z.object({pickupId: idSchema.nullable()}),
      handler: getDriverAvailability,
    },
    setFavouriteLandmark: {
      access: 'user',
      schema: z.object({landmarkId: idSchema, isFavourite: z.boolean()}),
      handler: setFavouriteLandmark,
    },
    setUserMode: {
      access: 'user',
      schema: z.object({mode: z.enum(['rider', 'driver'])}),
      handler: setUserMode,
    },
    setDriverOnline: {
      access: 'user',
      schema: z.object({
        fix: coordinatesSchema.extend({accuracyMeters: z.number().min(0)}).nullable(),
      }),
      handler: setDriverOnline,
    },
    acceptTrip: {
      access: 'user',
      isLatencyCritical: true,
      schema: tripReferenceSchema.extend({position: coordinatesSchema.nullable()}),
      handler: acceptTrip,
    },
    markArrived: {access: 'user', schema: tripReferenceSchema, handler: markArrived},
    startTrip: {access: 'user', schema: handoverSchema, handler: startTrip},
    completeTrip: {
      access: 'user',
      schema: handoverSchema.extend({isCashReceived: z.boolean()}),
      handler: completeTrip,
    },
    withdrawFromTrip: {
      access: 'user',
      schema: tripReferenceSchema.extend({reason: z.enum(DRIVER_CANCEL_REASONS)}),
      handler: withdrawFromTrip,
    },
    reportNoShow: {access: 'user', schema: tripReferenceSchema, handler: reportNoShow},
    markArrivedAtDropoff: {
      access: 'user',
      schema: tripReferenceSchema,
      handler: markArrivedAtDropoff,
    },
    startParcelReturn: {access: 'user', schema: tripReferenceSchema, handler: startParcelReturn},
  },
  jobs: {expireOverdueTrips: {schedule: 'every 1 minutes', run: expireOverdueTrips}},
};
