import {OFFER_COOLDOWN_MS, OFFER_DURATION_MS, selectOffer, type TripOffer} from '@domain/dispatch';
import type {TripRequest} from '@domain/documents/trip';
import type {LatLng} from '@domain/geography';
import type {VehicleRoute} from '@domain/pooling';
import {HOUR_MS, SECOND_MS, type Clock, type EpochMs} from '@domain/time';
import {ObservableValue} from '@/shared/state/ObservableValue';
import type {LocalStore, StoredKey} from '@/shared/storage/LocalStore';

export interface OfferSource extends Omit<VehicleRoute, 'position' | 'now'> {
  requests: TripRequest[];
}

export interface PresentedOffer extends TripOffer {
  /** The vehicle's position when the card opened. */
  position: LatLng;
  closesAt: EpochMs;
  /** True for the moment in which the card says that the request is gone. */
  isUnavailable: boolean;
}

export interface OfferEnvironment {
  driverId: string;
  clock: Clock;
  localStore: LocalStore;
  getPosition(): LatLng | null;
  onOpen(): void;
}

const REFRESH_INTERVAL_MS = SECOND_MS;
/** Without a change of requests or stops, only movement and cooldowns can produce an offer. */
const SELECTION_INTERVAL_MS = 5 * SECOND_MS;
/** Keeps a second tap on one card from answering the next. */
const PAUSE_BETWEEN_CARDS_MS = SECOND_MS;
const UNAVAILABLE_NOTICE_MS = 2 * SECOND_MS;
/** Longer than a trip can keep returning to the search. */
const DECLINE_DURATION_MS = 6 * HOUR_MS;

const HIDDEN_REQUESTS_KEY: StoredKey<{id: string; returnsAt: EpochMs}[]> = {
  scope: 'user',
  name: 'driverHiddenRequests',
  defaultValue: [],
};

/** Decides which request card is open: one at a time, for 20 s each. */
export class OfferPresenter {
  readonly offer = new ObservableValue<PresentedOffer | null>(null);
  private source: OfferSource | null = null;
  private interval: ReturnType<typeof setInterval> | undefined;
  private isAccepting = false;
  private pauseEndsAt: EpochMs = 0;
  private selectionDueAt: EpochMs = 0;

  constructor(private readonly environment: OfferEnvironment) {}

  /** Null while the driver can take no request. */
  setSource(source: OfferSource | null): void {
    this.source = source;
    this.selectionDueAt = 0;
    clearInterval(this.interval);
    this.interval = source ? setInterval(() => this.refresh(), REFRESH_INTERVAL_MS) : undefined;
    this.refresh();
  }

  decline(): void {
    this.closeCard(DECLINE_DURATION_MS);
  }

  /** Keeps the card open while `sendAcceptance` runs, which itself removes the request. */
  async accept(sendAcceptance: () => Promise<void>): Promise<void> {
    this.isAccepting = true;
    try {
      await sendAcceptance();
      this.closeCard(OFFER_COOLDOWN_MS);
    } finally {
      this.isAccepting = false;
      this.refresh();
    }
  }

  private refresh(): void {
    const offer = this.offer.getSnapshot();
    if (this.isAccepting) {
      return;
    }
    if (this.source === null) {
      this.offer.set(null);
    } else if (offer === null) {
      this.openNextCard(this.source);
    } else {
      this.reviewCard(offer, this.source);
    }
  }

  private openNextCard({requests, ...vehicle}: OfferSource): void {
    const {driverId, clock, getPosition, onOpen} = this.environment;
    const now = clock.now();
    const position = getPosition();
    if (position === null || now < Math.max(this.pauseEndsAt, this.selectionDueAt)) {
      return;
    }
    const hiddenIds = new Set(this.listHiddenRequests().map(({id}) => id));
    const visibleRequests = requests.filter(request => !hiddenIds.has(request.id));
    const offer = selectOffer(driverId, {...vehicle, position, now}, visibleRequests);
    if (offer === null) {
      this.selectionDueAt = now + SELECTION_INTERVAL_MS;
      return;
    }
    const closesAt = Math.min(now + OFFER_DURATION_MS, offer.request.expiresAt);
    this.offer.set({...offer, position, closesAt, isUnavailable: false});
    onOpen();
  }

  private reviewCard(offer: PresentedOffer, {requests, stops}: OfferSource): void {
    const now = this.environment.clock.now();
    const {id} = offer.request;
    // The route has the trip when an acceptance succeeded but its reply was lost.
    if (now >= offer.closesAt || stops.some(stop => stop.tripId === id)) {
      this.closeCard(OFFER_COOLDOWN_MS);
    } else if (!offer.isUnavailable && !requests.some(request => request.id === id)) {
      this.offer.set({...offer, isUnavailable: true, closesAt: now + UNAVAILABLE_NOTICE_MS});
    }
  }

  private closeCard(hiddenDurationMs: number): void {
    const {clock, localStore} = this.environment;
    const offer = this.offer.getSnapshot();
    // A request that another driver took is offered again at once if that driver gives it up.
    if (offer !== null && !offer.isUnavailable) {
      const hiddenRequest = {id: offer.request.id, returnsAt: clock.now() + hiddenDurationMs};
      localStore.set(HIDDEN_REQUESTS_KEY, [...this.listHiddenRequests(), hiddenRequest]);
    }
    this.pauseEndsAt = clock.now() + PAUSE_BETWEEN_CARDS_MS;
    this.offer.set(null);
  }

  private listHiddenRequests(): {id: string; returnsAt: EpochMs}[] {
    const {clock, localStore} = this.environment;
    return localStore.get(HIDDEN_REQUESTS_KEY).filter(({returnsAt}) => returnsAt > clock.now());
  }
}
