import {selectOffer} from '@domain/dispatch';
import type {Campus} from '@domain/documents/campus';
import {toTripReference, tripPaths, type RouteStop} from '@domain/documents/trip';
import type {UserAccount} from '@domain/documents/user';
import {getGreatCircleKm, type LatLng} from '@domain/geography';
import {queryOpenRequests} from '@domain/queries/driver';
import {SECOND_MS, type EpochMs} from '@domain/time';
import type {ServerDependencies} from '../../../functions/src/core/dependencies';
import {driveTrip, moveDriver, putDriverOnline} from '../../seed/trips';
import {callAs} from '../callAs';

export const SIMULATED_SEAT_COUNT = 4;
const ACCEPT_DELAY_MS = 3 * SECOND_MS;
const PRESENCE_INTERVAL_MS = 45 * SECOND_MS;
const TICKS_PER_LEG = 10;
const TICKS_PER_HALT = 3;

/** One driver's behaviour. Each `tick` does what a driver's app does in 2 s, at a higher speed. */
export class SimulatedDriver {
  private position: LatLng;
  private presenceWrittenAt: EpochMs | null = null;
  /** The stop that the driver is heading for, and the ticks until it is completed. */
  private leg: {stopKey: string; remainingTickCount: number} | null = null;

  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly user: UserAccount,
    private readonly campus: Campus,
  ) {
    this.position = campus.center;
  }

  /** Without `isAccepting`, the driver finishes the current route and then goes offline. */
  async tick(isAccepting: boolean): Promise<void> {
    const stops = (await this.dependencies.store.get(tripPaths.route(this.user.id)))?.stops ?? [];
    if (!isAccepting && stops.length === 0) {
      return this.goOffline();
    }
    await this.refreshPresence();
    const hasAccepted = isAccepting && (await this.acceptOffer(stops));
    if (!hasAccepted && stops.length > 0) {
      await this.advanceRoute(stops);
    }
  }

  get isOnline(): boolean {
    return this.presenceWrittenAt !== null;
  }

  private async goOffline(): Promise<void> {
    await callAs(this.dependencies, this.user, 'setDriverOnline', {fix: null});
    this.presenceWrittenAt = null;
  }

  private async refreshPresence(): Promise<void> {
    const now = this.dependencies.clock.now();
    if (this.presenceWrittenAt === null || now - this.presenceWrittenAt >= PRESENCE_INTERVAL_MS) {
      await putDriverOnline(this.dependencies, this.user, this.position);
      this.presenceWrittenAt = now;
    }
  }

  private async acceptOffer(stops: RouteStop[]): Promise<boolean> {
    const {store, clock} = this.dependencies;
    const {position} = this;
    const {id: campusId, roadDistanceFactor} = this.campus;
    const now = clock.now();
    const requests = await store.query(queryOpenRequests(campusId));
    const offer = selectOffer(
      this.user.id,
      {position, now, stops, seatCapacity: SIMULATED_SEAT_COUNT, roadDistanceFactor},
      requests.filter(request => now - request.requestedAt >= ACCEPT_DELAY_MS),
    );
    if (offer === null) {
      return false;
    }
    await putDriverOnline(this.dependencies, this.user, position);
    const trip = toTripReference(offer.request);
    await callAs(this.dependencies, this.user, 'acceptTrip', {...trip, position});
    return true;
  }

  private async advanceRoute(stops: RouteStop[]): Promise<void> {
    const stop = stops[0]!;
    const stopKey = `${stop.tripId}-${stop.action}`;
    if (this.leg?.stopKey !== stopKey) {
      const isAtLandmark = getGreatCircleKm(this.position, stop.landmark) < 0.01;
      const remainingTickCount = (isAtLandmark ? 1 : TICKS_PER_LEG) + TICKS_PER_HALT;
      this.leg = {stopKey, remainingTickCount};
    }
    const travelTickCount = this.leg.remainingTickCount - TICKS_PER_HALT;
    await this.moveToward(stop.landmark, 1 / Math.max(1, travelTickCount), stops);
    this.leg.remainingTickCount--;
    if (travelTickCount === 1) {
      await this.announceArrival(stop);
    } else if (this.leg.remainingTickCount <= 0) {
      const trip = {kind: stop.tripKind, tripId: stop.tripId};
      const targetState = stop.action === 'pickup' ? 'in_progress' : 'completed';
      await driveTrip(this.dependencies, this.user, trip, targetState);
    }
  }

  private async moveToward(target: LatLng, fraction: number, stops: RouteStop[]): Promise<void> {
    const {lat, lng} = this.position;
    this.position = {
      lat: lat + (target.lat - lat) * fraction,
      lng: lng + (target.lng - lng) * fraction,
    };
    for (const {tripKind: kind, tripId} of stops.filter(stop => stop.action === 'dropoff')) {
      await moveDriver(this.dependencies, this.user, {kind, tripId}, this.position);
    }
  }

  private async announceArrival({tripKind: kind, tripId, action}: RouteStop): Promise<void> {
    if (action === 'pickup') {
      await callAs(this.dependencies, this.user, 'markArrived', {kind, tripId});
    } else if (kind === 'delivery') {
      await callAs(this.dependencies, this.user, 'markArrivedAtDropoff', {kind, tripId});
    }
  }
}
