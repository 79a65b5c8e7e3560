import {deleteApp} from 'firebase-admin/app';
import {FieldValue} from 'firebase-admin/firestore';
import type {CallableName, CallableRequest} from '../../domain/callables';
import type {Campus} from '../../domain/documents/campus';
import {ledgerPaths} from '../../domain/documents/ledger';
import {tripPaths, type TripReference} from '../../domain/documents/trip';
import type {UserAccount} from '../../domain/documents/user';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {scheduledJobs} from '../../functions/src/modules';
import {seedAccount, type AccountSeed} from '../seed/accounts';
import {bookDelivery, bookRide, driveTrip, type DriverState} from '../seed/trips';
import {callAs} from '../server/callAs';
import {seedCampus, type CampusSeed} from './testCampus';

type UserSeed = Partial<AccountSeed>;

/** Builders and probes over the real handlers. Every test layer arranges its data with it. */
export class TestBackend {
  /** The default campus of the builders: a private copy of UNILAG with `FLAT_TARIFF`. */
  campus!: Campus;
  private readonly campusIds: string[] = [];

  constructor(readonly dependencies: ServerDependencies) {}

  get store() {
    return this.dependencies.store;
  }

  async createDefaultCampus(seed?: CampusSeed) {
    this.campus = await this.createCampus(seed);
  }

  async createCampus(seed?: CampusSeed) {
    const campus = await seedCampus(this.dependencies, seed);
    this.campusIds.push(campus.id);
    return campus;
  }

  /** Ada Okafor, a verified student with ₦5,000. */
  createRider(seed: UserSeed = {}) {
    return seedAccount(this.dependencies, {campusId: this.campus.id, balance: 500_000, ...seed});
  }

  /** Tunde Adeyemi, an approved driver with a four-seat keke and an empty wallet. */
  createDriver(seed: UserSeed = {}) {
    return this.createRider({name: 'Tunde Adeyemi', balance: 0, vehicle: {}, ...seed});
  }

  createAdmin(seed: UserSeed = {}) {
    const adminOf = [seed.campusId ?? this.campus.id];
    return this.createRider({
      name: 'Funke Alabi',
      role: 'staff',
      idNumber: 'SS-1007',
      balance: 0,
      adminOf,
      ...seed,
    });
  }

  call<Name extends CallableName>(
    user: {id: string} | null,
    name: Name,
    request: CallableRequest<Name>,
  ) {
    return callAs(this.dependencies, user, name, request);
  }

  runJob(name: string) {
    return scheduledJobs[name]!.run(this.dependencies);
  }

  bookRide(rider: UserAccount, seed?: Parameters<typeof bookRide>[2]) {
    return bookRide(this.dependencies, rider, seed);
  }

  bookDelivery(sender: UserAccount, seed?: Parameters<typeof bookDelivery>[2]) {
    return bookDelivery(this.dependencies, sender, seed);
  }

  driveTrip(driver: UserAccount, trip: TripReference, targetState: DriverState) {
    return driveTrip(this.dependencies, driver, trip, targetState);
  }

  /** A new rider and driver with a ride (a ₦1,200 wallet Charter by default) in `state`. */
  async createRide(state: DriverState, seed?: Parameters<typeof bookRide>[2]) {
    const [rider, driver] = await Promise.all([this.createRider(), this.createDriver()]);
    const trip = await this.bookRide(rider, seed);
    await this.driveTrip(driver, trip, state);
    return {rider, driver, trip};
  }

  /** A new sender and driver with a delivery (₦600 from the wallet by default) in `state`. */
  async createDelivery(state: DriverState, seed?: Parameters<typeof bookDelivery>[2]) {
    const [sender, driver] = await Promise.all([this.createRider(), this.createDriver()]);
    const trip = await this.bookDelivery(sender, seed);
    await this.driveTrip(driver, trip, state);
    return {sender, driver, trip};
  }

  getTrip(trip: TripReference) {
    return this.store.getRequired(tripPaths.trip(trip));
  }

  async getBalances(user: {id: string}) {
    const {available, held} = await this.store.getRequired(ledgerPaths.wallet(user.id));
    return {available, held};
  }

  /** Oldest first. */
  getLedgerRows(user: {id: string}) {
    return this.store.query({
      collection: ledgerPaths.rows(user.id),
      orderBy: ['sequence', 'asc'],
      limit: 500,
    });
  }

  createSignInToken(user: UserAccount) {
    return this.dependencies.auth.createCustomToken(user.id, {campusId: user.campusId});
  }

  async dispose() {
    // Campus pickers order by name, so a campus without one no longer appears in later tests.
    for (const campusId of this.campusIds) {
      await this.store.firestore.doc(`campuses/${campusId}`).update({name: FieldValue.delete()});
    }
    await this.store.firestore.terminate();
    await deleteApp(this.dependencies.auth.app);
  }
}
