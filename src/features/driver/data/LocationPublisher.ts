import type {LocationFix, TripReference} from '@domain/documents/trip';
import {getGreatCircleKm} from '@domain/geography';
import {SECOND_MS, type EpochMs} from '@domain/time';
import type {DevicePosition, LocationService, StopListening} from '@/di';
import {ObservableValue} from '@/shared/state/ObservableValue';

/** Each write resolves when the server has stored or refused it; without signal it stays pending. */
export interface FixWriter {
  writePresence(fix: LocationFix): Promise<void>;
  writeTripFix(trip: TripReference, fix: LocationFix): Promise<void>;
}

const PRESENCE_INTERVAL_MS = 45 * SECOND_MS;
const RESTING_INTERVAL_MS = 15 * SECOND_MS;
/** Under the 2 s between positions, so that one that arrives early is not skipped. */
const MOVING_INTERVAL_MS = 1.5 * SECOND_MS;
/** A smaller displacement is GPS noise. */
const MOVEMENT_METERS = 8;
const MAX_TRIP_ACCURACY_METERS = 100;
/** A position that seems older than this comes from a device clock that was set back. */
const MAX_POSITION_DELAY_MS = 60 * SECOND_MS;

/** The writes to one document: one in flight, and behind it only the newest fix. */
class FixChannel {
  private newestFix: LocationFix | null = null;
  private writtenFix: LocationFix | null = null;
  private pendingWrite: Promise<void> | null = null;

  constructor(
    private readonly write: (fix: LocationFix) => Promise<void>,
    private readonly isDue: (fix: LocationFix, writtenFix: LocationFix) => boolean,
  ) {}

  publish(fix: LocationFix): void {
    this.newestFix = fix;
    if (this.pendingWrite === null && (!this.writtenFix || this.isDue(fix, this.writtenFix))) {
      this.startWrite(fix);
    }
  }

  /** Writes the newest fix whether or not it is due. */
  async flush(): Promise<void> {
    await this.pendingWrite;
    if (this.pendingWrite === null && this.newestFix && this.newestFix !== this.writtenFix) {
      this.startWrite(this.newestFix);
    }
    await this.pendingWrite;
  }

  discardUnwrittenFix(): void {
    this.newestFix = null;
  }

  private startWrite(fix: LocationFix): void {
    this.writtenFix = fix;
    this.pendingWrite = this.write(fix).then(() => {
      this.pendingWrite = null;
      if (this.newestFix !== null) {
        this.publish(this.newestFix);
      }
    });
  }
}

function isPresenceDue(fix: LocationFix, writtenFix: LocationFix): boolean {
  return fix.recordedAt - writtenFix.recordedAt >= PRESENCE_INTERVAL_MS;
}

function isTripFixDue(fix: LocationFix, writtenFix: LocationFix): boolean {
  const isMoving = getGreatCircleKm(fix, writtenFix) * 1000 >= MOVEMENT_METERS;
  const intervalMs = isMoving ? MOVING_INTERVAL_MS : RESTING_INTERVAL_MS;
  return fix.recordedAt - writtenFix.recordedAt >= intervalMs;
}

function isOutOfOrder(position: DevicePosition, previous: DevicePosition): boolean {
  const delayMs = previous.measuredAt - position.measuredAt;
  return delayMs >= 0 && delayMs <= MAX_POSITION_DELAY_MS;
}

/** Publishes the device's position to the driver's presence and to each active trip. */
export class LocationPublisher {
  /** Null until the first position after `start`. */
  readonly position = new ObservableValue<DevicePosition | null>(null);
  readonly isLocationLost = new ObservableValue(false);
  private presenceChannel: FixChannel | null = null;
  private readonly tripChannels = new Map<string, FixChannel>();
  private stopWatching: StopListening | null = null;

  constructor(
    private readonly location: Pick<LocationService, 'getPosition' | 'watchPosition'>,
    private readonly writer: FixWriter,
    private readonly toServerTime: (deviceTime: EpochMs) => EpochMs,
  ) {}

  start(): StopListening {
    this.presenceChannel = new FixChannel(fix => this.writer.writePresence(fix), isPresenceDue);
    this.restartWatch();
    return () => {
      this.stopWatching?.();
      this.presenceChannel?.discardUnwrittenFix();
      this.presenceChannel = null;
      this.position.set(null);
      this.isLocationLost.set(false);
    };
  }

  /** A watch that began without permission reports nothing after the user grants it. */
  restartWatch(): void {
    this.stopWatching?.();
    this.stopWatching = this.location.watchPosition(
      position => this.handlePosition(position),
      () => this.isLocationLost.set(true),
    );
  }

  setTrips(trips: TripReference[]): void {
    for (const [tripId, channel] of this.tripChannels) {
      if (!trips.some(trip => trip.tripId === tripId)) {
        channel.discardUnwrittenFix();
        this.tripChannels.delete(tripId);
      }
    }
    for (const trip of trips.filter(({tripId}) => !this.tripChannels.has(tripId))) {
      const channel = new FixChannel(fix => this.writer.writeTripFix(trip, fix), isTripFixDue);
      this.tripChannels.set(trip.tripId, channel);
    }
  }

  /** Resolves when the trip's document holds the current position, which verifies an arrival. */
  async publishFreshFix(tripId: string): Promise<void> {
    const position = await this.location.getPosition();
    if (position !== null) {
      this.handlePosition(position);
    }
    await this.tripChannels.get(tripId)?.flush();
  }

  private handlePosition(position: DevicePosition): void {
    const {lat, lng, accuracyMeters, measuredAt} = position;
    const previous = this.position.getSnapshot();
    if (this.presenceChannel === null || (previous && isOutOfOrder(position, previous))) {
      return;
    }
    this.position.set(position);
    this.isLocationLost.set(false);
    const fix = {lat, lng, accuracyMeters, recordedAt: this.toServerTime(measuredAt)};
    // A coarse position would make a rider's pin jump, but it still shows that the driver is online.
    this.presenceChannel.publish(fix);
    if (accuracyMeters <= MAX_TRIP_ACCURACY_METERS) {
      this.tripChannels.forEach(channel => channel.publish(fix));
    }
  }
}
