import {createContext, useContext} from 'react';
import {SECOND_MS} from '@domain/time';
import type {AppDependencies} from '@/di';
import type {AppServices} from '@/shared/services';
import {ObservableValue} from '@/shared/state/ObservableValue';
import {createFixWriter} from './createFixWriter';
import {DriverShift} from './DriverShift';
import {LocationPublisher} from './LocationPublisher';
import {OfferPresenter} from './OfferPresenter';
import {StepQueue} from './StepQueue';
import {waitAtMost} from './waitAtMost';

const FRESH_FIX_TIMEOUT_MS = 3 * SECOND_MS;

/** The driver's objects that outlive screens. They do nothing until `DriverProvider` starts them. */
export interface DriverSession {
  shift: DriverShift;
  publisher: LocationPublisher;
  stepQueue: StepQueue;
  offers: OfferPresenter;
  isDriveTabFocused: ObservableValue<boolean>;
  /** Precedes a call that verifies an arrival. It never rejects, so GPS cannot block a trip. */
  publishArrivalFix(tripId: string): Promise<unknown>;
}

export function createDriverSession(
  driverId: string,
  {firebase, location, crashReporter, system}: AppDependencies,
  services: AppServices,
): DriverSession {
  const {server, localStore, clock, connection} = services;
  const shift = new DriverShift(services, location);
  const writer = createFixWriter(firebase.firestore, crashReporter, driverId, isStored =>
    shift.recordPresenceResult(isStored),
  );
  const publisher = new LocationPublisher(location, writer, time => clock.fromDeviceTime(time));

  function publishArrivalFix(tripId: string): Promise<unknown> {
    return waitAtMost(publisher.publishFreshFix(tripId), FRESH_FIX_TIMEOUT_MS).catch(error =>
      crashReporter.recordError(error, 'publishArrivalFix'),
    );
  }

  const stepQueue = new StepQueue(localStore, connection.isOnline, async ({name, request}) => {
    if (name === 'markArrived') {
      await publishArrivalFix(request.tripId);
    }
    await server.call(name, request);
  });
  const offers = new OfferPresenter({
    driverId,
    clock,
    localStore,
    getPosition: publisher.position.getSnapshot,
    onOpen: () => system.playHaptic('incomingRequest'),
  });
  const isDriveTabFocused = new ObservableValue(true);
  return {shift, publisher, stepQueue, offers, isDriveTabFocused, publishArrivalFix};
}

export const DriverSessionContext = createContext<DriverSession | null>(null);

export function useDriverSession(): DriverSession {
  return useContext(DriverSessionContext)!;
}
