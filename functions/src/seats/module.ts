import {z} from 'zod';
import type {SeatCallables} from '@domain/callables/seats';
import {
  EVENT_TEXT_LIMITS,
  MAX_OFFER_SEATS,
  MAX_SEATS_PER_BOOKING,
  MAX_SHUTTLE_SEATS,
  normalizeReferralCode,
} from '@domain/seatRules';
import {
  amountSchema,
  createLineSchema,
  idSchema,
  pinAttemptSchema,
  ratingSchema,
} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {boardPassenger, completeDeparture, startDeparture} from './boarding';
import {bookSeats} from './bookSeats';
import {cancelEvent, saveEvent} from './eventAdministration';
import {cancelIntercityOffer, createIntercityOffer} from './intercityOffers';
import {cancelSeatBooking, rateSeatBooking} from './passengerActions';
import {checkReferralCode} from './referrals';
import {applyDepartureDeadlines, releaseNoShowHolds} from './seatDeadlines';
import {assignShuttleDriver, cancelShuttle, saveShuttle} from './shuttleAdministration';

const timeSchema = z.int().min(0).max(Date.UTC(2200, 0));
const referralCodeSchema = z.string().max(32).transform(normalizeReferralCode);
const shuttleSeatsSchema = z.int().min(1).max(MAX_SHUTTLE_SEATS);
const bookingSchema = z.object({bookingId: idSchema});
const departureSchema = z.object({departureId: idSchema});
const eventSchema = z.object({campusId: idSchema, eventId: idSchema});
const newDepartureSchema = departureSchema.extend({
  meetingLandmarkId: idSchema,
  departAt: timeSchema,
  pricePerSeat: amountSchema,
});

export const seatModule: ServerModule<SeatCallables> = {
  callables: {
    bookSeats: {
      access: 'user',
      schema: bookingSchema.extend({
        departureId: idSchema,
        seats: z.int().min(1).max(MAX_SEATS_PER_BOOKING),
        referralCode: referralCodeSchema.nullable(),
        expectedTotal: amountSchema,
      }),
      handler: bookSeats,
    },
    checkReferralCode: {
      access: 'user',
      schema: z.object({code: referralCodeSchema}),
      handler: checkReferralCode,
    },
    cancelSeatBooking: {
      access: 'user',
      schema: bookingSchema.extend({expectedFee: amountSchema}),
      handler: cancelSeatBooking,
    },
    rateSeatBooking: {
      access: 'user',
      schema: bookingSchema.extend(ratingSchema.shape),
      handler: rateSeatBooking,
    },
    createIntercityOffer: {
      access: 'user',
      schema: newDepartureSchema.extend({
        originCampusId: idSchema,
        destinationCampusId: idSchema,
        seats: z.int().min(1).max(MAX_OFFER_SEATS),
      }),
      handler: createIntercityOffer,
    },
    cancelIntercityOffer: {access: 'user', schema: departureSchema, handler: cancelIntercityOffer},
    boardPassenger: {
      access: 'user',
      schema: bookingSchema.extend({pinAttempt: pinAttemptSchema}),
      handler: boardPassenger,
    },
    startDeparture: {access: 'user', schema: departureSchema, handler: startDeparture},
    completeDeparture: {access: 'user', schema: departureSchema, handler: completeDeparture},
    saveEvent: {
      access: 'admin',
      schema: eventSchema.extend({
        title: createLineSchema(EVENT_TEXT_LIMITS.title),
        description: z.string().trim().max(EVENT_TEXT_LIMITS.description),
        startsAt: timeSchema,
        venueLandmarkId: idSchema,
      }),
      handler: saveEvent,
    },
    cancelEvent: {access: 'admin', schema: eventSchema, handler: cancelEvent},
    saveShuttle: {
      access: 'admin',
      schema: newDepartureSchema
        .extend({
          ...eventSchema.shape,
          driverId: idSchema,
          seats: shuttleSeatsSchema,
          minSeats: shuttleSeatsSchema,
        })
        .refine(({seats, minSeats}) => minSeats <= seats, 'minSeats must not exceed seats.'),
      handler: saveShuttle,
    },
    assignShuttleDriver: {
      access: 'admin',
      schema: departureSchema.extend({campusId: idSchema, driverId: idSchema}),
      handler: assignShuttleDriver,
    },
    cancelShuttle: {
      access: 'admin',
      schema: departureSchema.extend({campusId: idSchema}),
      handler: cancelShuttle,
    },
  },
  jobs: {
    applyDepartureDeadlines: {schedule: 'every 1 minutes', run: applyDepartureDeadlines},
    releaseNoShowHolds: {schedule: 'every 10 minutes', run: releaseNoShowHolds},
  },
};
