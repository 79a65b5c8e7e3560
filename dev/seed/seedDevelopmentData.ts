import {tripPaths} from '@domain/documents/trip';
import type {UserAccount} from '@domain/documents/user';
import {DAY_MS, HOUR_MS} from '@domain/time';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import type {AdjustableClock} from '../server/AdjustableClock';
import {callAs} from '../server/callAs';
import {seedAccount} from './accounts';
import {seedApplicationPhotos, seedOpenDispute, seedPendingIds} from './adminQueues';
import {seedSeats} from './seats';
import {TEST_LOGINS} from './testLogins';
import {bookRide, driveTrip} from './trips';

const PAST_RIDES = [
  {ageMs: 4 * DAY_MS, pickupId: 'second-gate', dropoffId: 'senate-building', type: 'charter'},
  {ageMs: 3 * DAY_MS, pickupId: 'moremi-hall', dropoffId: 'main-gate', paymentMethod: 'cash'},
  {ageMs: DAY_MS, pickupId: 'main-gate', dropoffId: 'main-library', type: 'charter'},
  {ageMs: HOUR_MS, pickupId: 'new-hall', dropoffId: 'faculty-of-science', type: 'shared'},
] as const;

async function seedPastRides(
  dependencies: ServerDependencies,
  clock: AdjustableClock,
  rider: UserAccount,
  driver: UserAccount,
): Promise<void> {
  for (const {ageMs, ...ride} of PAST_RIDES) {
    clock.offsetMs = -ageMs;
    const trip = await bookRide(dependencies, rider, ride);
    await driveTrip(dependencies, driver, trip, 'completed');
    const comment = ageMs === DAY_MS ? 'On time, and careful on the bumps.' : '';
    await callAs(dependencies, rider, 'rateTrip', {...trip, stars: 5, comment});
  }
}

/** Creates the test logins and their history. The campuses must be imported first. */
export async function seedDevelopmentData(
  dependencies: ServerDependencies,
  clock: AdjustableClock,
): Promise<void> {
  const {student, staff, guest, driver, applicant, admin, ghana, ghanaDriver} = TEST_LOGINS;
  clock.offsetMs = -5 * DAY_MS;
  const [studentUser, driverUser, staffUser] = await Promise.all([
    seedAccount(dependencies, {...student, idNumber: '239999001', balance: 650_000}),
    seedAccount(dependencies, {...driver, idNumber: '199999002', balance: 250_000, vehicle: {}}),
    seedAccount(dependencies, {...staff, role: 'staff', idNumber: 'SS-4021', balance: 1_200_000}),
    seedAccount(dependencies, {...guest, role: 'guest', balance: 200_000}),
    seedAccount(dependencies, {
      ...applicant,
      idNumber: '209999003',
      vehicle: {type: 'car', make: 'Toyota Corolla', colour: 'Silver', plate: 'LND-731AB'},
      fields: {driverStatus: 'pending'},
    }),
    seedAccount(dependencies, {
      ...admin,
      role: 'staff',
      idNumber: 'SS-1007',
      adminOf: ['unilag', 'oau'],
    }),
    seedAccount(dependencies, {...ghana, balance: 15_000}),
    seedAccount(dependencies, {
      ...ghanaDriver,
      idNumber: '10999998',
      balance: 6_000,
      vehicle: {type: 'car', make: 'Kia Picanto', colour: 'White', plate: 'GR 1234-24'},
    }),
  ]);
  await seedPastRides(dependencies, clock, studentUser, driverUser);
  await seedOpenDispute(dependencies, staffUser, driverUser);
  await dependencies.store.delete(tripPaths.presence(driverUser.id));
  clock.offsetMs = 0;
  await Promise.all([
    seedApplicationPhotos(dependencies, applicant.userId),
    seedPendingIds(dependencies, student.campusId, studentUser.idNumber!),
    seedSeats(dependencies),
  ]);
}
