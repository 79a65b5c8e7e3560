import type {DepartureRequest} from '@domain/callables/seats';
import type {Campus} from '@domain/documents/campus';
import type {DepartureFields} from '@domain/documents/seats';
import type {Vehicle} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {formatMoney, type Currency, type MinorUnits} from '@domain/money';
import {isSeatPriceAllowed, SEAT_PRICE_LIMITS} from '@domain/seatRules';
import {DAY_MS, type EpochMs} from '@domain/time';
import {loadActiveLandmark} from '../campuses/loadActiveLandmark';
import type {StoreTransaction} from '../core/StoreTransaction';
import type {ApprovedDriver} from '../users/guards';

export function assertSchedulable(time: EpochMs, now: EpochMs, maxLeadMs: number): void {
  if (time <= now) {
    throw new OyenkoError('scheduledInPast', `Time ${time} is not after ${now}.`);
  }
  if (time > now + maxLeadMs) {
    const days = maxLeadMs / DAY_MS;
    throw new OyenkoError('scheduledTooFarAhead', `Time ${time} is over ${days} days ahead.`, {
      days,
    });
  }
}

export function assertVehicleFits(vehicle: Vehicle, seatCount: number): void {
  if (seatCount > vehicle.seats) {
    const message = `Vehicle ${vehicle.id} has ${vehicle.seats} seats; ${seatCount} are needed.`;
    throw new OyenkoError('vehicleTooSmall', message, {count: vehicle.seats});
  }
}

function assertPriceAllowed(pricePerSeat: MinorUnits, currency: Currency): void {
  if (!isSeatPriceAllowed(pricePerSeat, currency)) {
    const {minimum, maximum} = SEAT_PRICE_LIMITS[currency];
    const message = `pricePerSeat ${pricePerSeat} is outside ${minimum} to ${maximum}.`;
    throw new OyenkoError('seatPriceOutOfRange', message, {
      minimum: formatMoney(minimum, currency),
      maximum: formatMoney(maximum, currency),
    });
  }
}

/** Validates what offers and shuttles have in common, and returns those fields. */
export async function buildDepartureDraft(
  transaction: StoreTransaction,
  campus: Campus,
  driver: ApprovedDriver,
  {departureId, meetingLandmarkId, departAt, seats, pricePerSeat}: DepartureRequest,
): Promise<Omit<DepartureFields, 'origin' | 'destination' | 'deadlineAt'>> {
  assertVehicleFits(driver.vehicle, seats);
  assertPriceAllowed(pricePerSeat, campus.currency);
  return {
    id: departureId,
    campusId: campus.id,
    currency: campus.currency,
    tariff: campus.tariff,
    driverId: driver.user.id,
    driver: driver.summary,
    meetingPoint: await loadActiveLandmark(transaction, campus.id, meetingLandmarkId),
    departAt,
    seatsTotal: seats,
    seatsLeft: seats,
    pricePerSeat,
    state: 'open',
    isActive: true,
    cancelReason: null,
    departedAt: null,
    endedAt: null,
    createdAt: transaction.now,
  };
}
