import type {UserAccount} from '@domain/documents/user';
import {DAY_MS, getStartOfDay, HOUR_MS, MINUTE_MS, type EpochMs} from '@domain/time';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {DocumentStore} from '../../functions/src/core/DocumentStore';
import {applyDepartureDeadlines} from '../../functions/src/seats/seatDeadlines';
import {seedAccount} from './accounts';
import {seedEvent, seedOffer, seedSeatBooking, seedShuttle} from './departures';
import {
  COUNTRY_SAMPLES,
  type CountrySample,
  type EventSample,
  type OfferSample,
  type SampleTime,
} from './seatSamples';

/** Far enough back that a shuttle for tomorrow could be created. */
const SEED_AGE_MS = 3 * DAY_MS;

interface SeedContext {
  dependencies: ServerDependencies;
  country: CountrySample;
  todayStartAt: EpochMs;
  organiser: UserAccount;
  passenger: UserAccount;
  drivers: UserAccount[];
}

function getSampleTime({todayStartAt}: SeedContext, [dayOffset, hour]: SampleTime): EpochMs {
  return todayStartAt + dayOffset * DAY_MS + hour * HOUR_MS;
}

async function bookSampleSeats(
  {dependencies, passenger}: SeedContext,
  departureId: string,
  seats: number,
): Promise<void> {
  if (seats > 0) {
    await seedSeatBooking(dependencies, passenger, departureId, {seats});
  }
}

async function seedSampleOffer(context: SeedContext, offer: OfferSample): Promise<void> {
  const [homeId, awayId] = context.country.campusIds;
  const departureId = await seedOffer(context.dependencies, context.drivers[offer.driverIndex]!, {
    originCampusId: offer.isReturn ? awayId : homeId,
    destinationCampusId: offer.isReturn ? homeId : awayId,
    meetingLandmarkId: offer.landmarkId,
    departAt: getSampleTime(context, offer.time),
    seats: context.country.drivers[offer.driverIndex]!.vehicle.seats,
    pricePerSeat: offer.price,
  });
  await bookSampleSeats(context, departureId, offer.bookedSeats);
}

async function seedSampleEvent(context: SeedContext, event: EventSample): Promise<void> {
  const {dependencies, organiser, country, drivers} = context;
  const startsAt = getSampleTime(context, event.time);
  const eventId = await seedEvent(dependencies, organiser, {
    title: event.title,
    description: event.description,
    startsAt,
    venueLandmarkId: event.venueId,
  });
  for (const shuttle of event.shuttles) {
    const departureId = await seedShuttle(dependencies, organiser, {
      eventId,
      driverId: drivers[shuttle.driverIndex]!.id,
      meetingLandmarkId: shuttle.landmarkId,
      departAt: startsAt - shuttle.minutesBefore * MINUTE_MS,
      seats: country.drivers[shuttle.driverIndex]!.vehicle.seats,
      minSeats: shuttle.minSeats,
      pricePerSeat: shuttle.price,
    });
    await bookSampleSeats(context, departureId, shuttle.bookedSeats);
  }
}

async function seedCountry(
  dependencies: ServerDependencies,
  country: CountrySample,
  now: EpochMs,
): Promise<void> {
  const [campusId] = country.campusIds;
  const {idPrefix} = country;
  const [organiser, passenger, drivers] = await Promise.all([
    seedAccount(dependencies, {
      campusId,
      name: country.organiserName,
      role: 'staff',
      idNumber: 'SS-2040',
      adminOf: [campusId],
    }),
    seedAccount(dependencies, {
      campusId,
      name: country.passengerName,
      idNumber: `${idPrefix}9`,
      balance: country.offers[0]!.price * 15,
    }),
    Promise.all(
      country.drivers.map(({name, vehicle, starTotal, ratingCount}, index) =>
        seedAccount(dependencies, {
          campusId,
          name,
          vehicle,
          idNumber: `${idPrefix}${index}`,
          fields: {driverRating: {starTotal, count: ratingCount}},
        }),
      ),
    ),
  ]);
  const todayStartAt = getStartOfDay(now, country.timeZone);
  const context = {dependencies, country, todayStartAt, organiser, passenger, drivers};
  for (const offer of country.offers) {
    await seedSampleOffer(context, offer);
  }
  for (const event of country.events) {
    await seedSampleEvent(context, event);
  }
}

/** Creates offers and events in both countries, dated from today. */
export async function seedSeats(dependencies: ServerDependencies): Promise<void> {
  const now = dependencies.clock.now();
  const clock = {now: () => now - SEED_AGE_MS};
  const store = new DocumentStore(dependencies.store.firestore, clock);
  await Promise.all(
    COUNTRY_SAMPLES.map(country => seedCountry({...dependencies, clock, store}, country, now)),
  );
  await applyDepartureDeadlines(dependencies);
}
