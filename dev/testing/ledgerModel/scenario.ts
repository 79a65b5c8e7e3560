import {randomUUID} from 'node:crypto';
import type {BookingReference} from '../../../domain/documents/booking';
import type {TripReference} from '../../../domain/documents/trip';
import type {UserAccount} from '../../../domain/documents/user';
import {OyenkoError} from '../../../domain/errors';
import type {Currency} from '../../../domain/money';
import type {FakeWebhook} from '../../gateway/FakePaystack';
import type {DriverState} from '../../seed/trips';
import {createDevDependencies} from '../../server/devDependencies';
import {attachTestGateway, resolveAccountId, type TestGateway} from '../paymentFixtures';
import {TestBackend} from '../TestBackend';
import {BalanceModel, type ModelHold} from './BalanceModel';

export interface ModelBooking extends BookingReference {
  payer: UserAccount;
  driver?: UserAccount;
  hold: ModelHold;
  endedAt?: number;
  isDisputed: boolean;
  reportCount: number;
}

export interface ModelTrip extends ModelBooking {
  reference: TripReference;
  state: DriverState;
  acceptedAt?: number;
  arrivedAt?: number;
  deadlineAt: number;
}

export interface ModelDeparture {
  id: string;
  kind: 'offer' | 'openShuttle' | 'confirmedShuttle';
  driver: UserAccount;
  departAt: number;
  bookings: (ModelBooking & {seats: number})[];
}

export interface ModelTopup {
  id: string;
  gatewayRef: string;
  user: UserAccount;
  amount: number;
  createdAt: number;
  /** `unpaid` until the server learns otherwise. The job no longer checks an `expired` top-up. */
  state: 'unpaid' | 'expired' | 'credited' | 'reversed';
  /** At the gateway, and as far as webhooks have told the server. */
  dispute?: 'open' | 'resolved';
  knownDispute?: 'open' | 'won' | 'lost';
  isCorrected: boolean;
}

export interface ModelWithdrawal {
  gatewayRef: string;
  userId: string;
  amount: number;
  state: 'pending' | 'sent' | 'refunded';
}

/** One campus with its own database, gateway and clock, and the model of what it should hold. */
export interface Scenario {
  backend: TestBackend;
  gateway: TestGateway;
  time: {now: number};
  model: BalanceModel;
  /** Minor units per model unit: a naira, or a pesewa. It makes one tariff fit both currencies. */
  unit: number;
  riders: UserAccount[];
  drivers: UserAccount[];
  admin: UserAccount;
  accountIds: Map<string, string>;
  route: {pickupId: string; dropoffId: string};
  destinationCampusId: string;
  trips: ModelTrip[];
  seatBookings: ModelBooking[];
  /** The offers and shuttles that have not ended. */
  departures: ModelDeparture[];
  topups: ModelTopup[];
  withdrawals: ModelWithdrawal[];
  /** Every webhook so far, with its effect on the model. Any of them can be delivered again. */
  webhooks: {webhook: FakeWebhook; updateModel(): void}[];
  /** Calls that succeeded. Repeating one must change nothing. */
  replays: (() => Promise<unknown>)[];
}

/** Picks one of `options`, as the generated step dictates. Undefined when there are none. */
export type Choose = <T>(options: readonly T[]) => T | undefined;

/** Acts on the server and on the model. Resolves to false when the scenario has no target for it. */
export type Operation = (scenario: Scenario, choose: Choose) => Promise<boolean>;

export const CANCELLATION_FEE_UNITS = 50;

const COUNTRIES = {
  NGN: {
    unit: 100,
    templates: ['unilag', 'oau'],
    route: {pickupId: 'main-gate', dropoffId: 'new-hall'},
    account: {bankCode: '058', accountNumber: '0123456789'},
  },
  GHS: {
    unit: 1,
    templates: ['ug-legon', 'knust'],
    route: {pickupId: 'balme-library', dropoffId: 'great-hall'},
    account: {bankCode: 'MTN', accountNumber: '0551234987'},
  },
} as const;

export async function createScenario(currency: Currency): Promise<Scenario> {
  const {unit, templates, route, account} = COUNTRIES[currency];
  const time = {now: Date.UTC(2027, 0, 13, 9)};
  const dependencies = createDevDependencies(
    {now: () => time.now},
    `demo-${randomUUID().slice(0, 18)}`,
  );
  dependencies.pushSender = {register: async () => undefined, send: async () => undefined};
  const backend = new TestBackend(dependencies);
  const gateway = await attachTestGateway(backend);
  const tariff = {
    baseFare: 600 * unit,
    perKmFare: 0,
    charterMultiplier: 2,
    cancellationFee: CANCELLATION_FEE_UNITS * unit,
  };
  await backend.createDefaultCampus({template: templates[0], tariff});
  const destination = await backend.createCampus({template: templates[1]});

  const balance = 3000 * unit;
  const vehicle = {type: 'bus', seats: 14} as const;
  const riders = await Promise.all([1, 2, 3].map(() => backend.createRider({balance})));
  const drivers = await Promise.all([1, 2].map(() => backend.createDriver({balance, vehicle})));
  const admin = await backend.createAdmin({role: 'guest'});
  const model = new BalanceModel();
  const accountIds = new Map<string, string>();
  for (const user of [...riders, ...drivers]) {
    model.addExternalMoney(user.id, balance);
    accountIds.set(user.id, await resolveAccountId(backend, user, account));
  }
  return {
    ...{backend, gateway, time, model, unit, riders, drivers, admin, accountIds, route},
    destinationCampusId: destination.id,
    trips: [],
    seatBookings: [],
    departures: [],
    topups: [],
    withdrawals: [],
    webhooks: [],
    replays: [],
  };
}

/**
 * Runs `call` and throws unless it ends as the model predicts: with `expectedError`, or with success
 * when that is null. Returns whether it succeeded, and keeps a successful call for replay.
 */
export async function runCall(
  scenario: Scenario,
  call: () => Promise<unknown>,
  expectedError: string | null = null,
): Promise<boolean> {
  const actualError = await call().then(
    () => null,
    (error: unknown) =>
      error instanceof OyenkoError && error.code === expectedError
        ? error.code
        : Promise.reject(error),
  );
  if (actualError !== expectedError) {
    throw new Error(`The call succeeded; expected error ${expectedError}.`);
  }
  if (actualError === null) {
    scenario.replays.push(call);
  }
  return actualError === null;
}

/** Books with `call`, which must fail exactly when `payer` cannot cover `amount`. */
export async function runBooking(
  scenario: Scenario,
  {payer, amount, refType, refId}: BookingReference & {payer: UserAccount; amount: number},
  call: () => Promise<unknown>,
): Promise<ModelBooking | null> {
  const isCovered = scenario.model.getNetBalance(payer.id) >= amount;
  if (!(await runCall(scenario, call, isCovered ? null : 'insufficientBalance'))) {
    return null;
  }
  const hold = scenario.model.createHold(`${refType}-${refId}`, payer.id, amount);
  return {refType, refId, payer, hold, isDisputed: false, reportCount: 0};
}

export function isActive(booking: ModelBooking): boolean {
  return booking.endedAt === undefined;
}

export function endBooking(
  {model, time}: Scenario,
  booking: ModelBooking,
  paidAmount: number,
): void {
  booking.endedAt = time.now;
  model.settleHold(booking.hold, booking.driver?.id, paidAmount);
}

export function markDisputed(booking: ModelBooking): void {
  booking.isDisputed = true;
  booking.hold.isFrozen = booking.hold.isOpen;
}
