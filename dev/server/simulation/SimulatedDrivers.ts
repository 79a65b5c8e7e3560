import {setTimeout as wait} from 'node:timers/promises';
import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {hasErrorCode} from '@domain/errors';
import type {ServerDependencies} from '../../../functions/src/core/dependencies';
import {seedAccount} from '../../seed/accounts';
import {SIMULATED_SEAT_COUNT, SimulatedDriver} from './SimulatedDriver';

const TICK_INTERVAL_MS = 2000;

/** Invented people, one for each campus in `data/campuses/`. */
const PROFILES = [
  {campusId: 'unilag', name: 'Segun Balogun', idNumber: '189999101', plate: 'AKD-215KL'},
  {campusId: 'oau', name: 'Bisi Ogunleye', idNumber: 'XYZ/2019/901', plate: 'FFE-604QA'},
  {campusId: 'ug-legon', name: 'Kofi Asante', idNumber: '10999101', plate: 'GT 5821-23'},
  {campusId: 'knust', name: 'Abena Owusu', idNumber: '20999101', plate: 'AS 3407-22'},
];

/** A driver on each campus who accepts and finishes trips through the real callables. */
export class SimulatedDrivers {
  isRunning = false;
  private driverCreation: Promise<SimulatedDriver[]> | null = null;

  constructor(private readonly dependencies: ServerDependencies) {}

  /** The first call creates the accounts. */
  async start(): Promise<void> {
    this.isRunning = true;
    this.driverCreation ??= Promise.all(PROFILES.map(profile => this.launchDriver(profile)));
    await this.driverCreation;
  }

  /** Drivers finish their current trips before they go offline. */
  async stop(): Promise<void> {
    this.isRunning = false;
  }

  private async launchDriver({
    plate,
    ...profile
  }: (typeof PROFILES)[number]): Promise<SimulatedDriver> {
    const {store} = this.dependencies;
    const userId = `simulated-driver-${profile.campusId}`;
    const vehicle = {plate, seats: SIMULATED_SEAT_COUNT};
    const user =
      (await store.get(userPaths.user(userId))) ??
      (await seedAccount(this.dependencies, {...profile, userId, vehicle}));
    const campus = await store.getRequired(campusPaths.campus(profile.campusId));
    const driver = new SimulatedDriver(this.dependencies, user, campus);
    void this.runDriver(driver);
    return driver;
  }

  private async runDriver(driver: SimulatedDriver): Promise<never> {
    for (;;) {
      if (this.isRunning || driver.isOnline) {
        await driver.tick(this.isRunning).catch(error => {
          // A rider's cancellation or another driver's acceptance can precede any call.
          if (!hasErrorCode(error, 'tripUnavailable', 'invalidTripState')) {
            console.error('SimulatedDriver.tick failed.', error);
          }
        });
      }
      await wait(TICK_INTERVAL_MS, undefined, {ref: false});
    }
  }
}
