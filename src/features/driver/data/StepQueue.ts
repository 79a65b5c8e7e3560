import {hasErrorCode, OyenkoError} from '@domain/errors';
import {SECOND_MS} from '@domain/time';
import type {StopListening} from '@/di';
import {RETRYABLE_ERROR_CODES} from '@/shared/firebase';
import type {ObservableValue} from '@/shared/state/ObservableValue';
import type {LocalStore} from '@/shared/storage/LocalStore';
import {findUnsentStep, QUEUED_STEPS_KEY, type QueuedStep, type TripStep} from './tripSteps';
import {waitAtMost} from './waitAtMost';

const REPLY_WAIT_MS = 6 * SECOND_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

function isSameStep(first: TripStep, second: TripStep): boolean {
  return first.name === second.name && first.request.tripId === second.request.tripId;
}

/** Stores a driver's steps and sends those of each trip in order, across signal loss and restarts. */
export class StepQueue {
  private readonly transmissions = new Map<string, Promise<void>>();
  private isRunning = false;

  constructor(
    private readonly localStore: LocalStore,
    private readonly isOnline: ObservableValue<boolean>,
    private readonly sendStep: (step: TripStep) => Promise<unknown>,
  ) {}

  start(): StopListening {
    this.isRunning = true;
    this.getSteps()
      .filter(step => step.status === 'sending')
      .forEach(step => this.updateStep(step, {status: 'unconfirmed'}));
    const sendAllSteps = (): void =>
      this.getSteps().forEach(step => void this.sendTripSteps(step.request.tripId));
    const interval = setInterval(sendAllSteps, RETRY_INTERVAL_MS);
    const unsubscribe = this.isOnline.subscribe(sendAllSteps);
    sendAllSteps();
    return () => {
      this.isRunning = false;
      clearInterval(interval);
      unsubscribe();
    };
  }

  /**
   * Resolves when the server confirms `step`, or when it is stored as unconfirmed because no reply
   * came in time. Rejects with a prompt refusal. It replaces an earlier step of the same name.
   */
  async submit(step: TripStep): Promise<void> {
    const steps = this.getSteps();
    const newStep: QueuedStep = {...step, status: 'sending', refusal: null};
    const storing = this.localStore.save(
      QUEUED_STEPS_KEY,
      steps.some(other => isSameStep(other, step))
        ? steps.map(other => (isSameStep(other, step) ? newStep : other))
        : [...steps, newStep],
    );
    await Promise.all([
      storing,
      waitAtMost(this.sendTripSteps(step.request.tripId), REPLY_WAIT_MS),
    ]);
    const outcome = this.getSteps().find(other => isSameStep(other, step));
    if (outcome?.refusal) {
      const {code, details} = outcome.refusal;
      throw new OyenkoError(code, `The server refused ${step.name}.`, details);
    }
    if (outcome?.status === 'sending') {
      this.updateStep(step, {status: 'unconfirmed'});
    }
  }

  /** Forgets the trips that left the route. An unsent step stays: it may carry a cash report. */
  removeEndedTrips(activeTripIds: string[]): void {
    const steps = this.getSteps();
    const keptSteps = steps.filter(
      ({request: {tripId}}) => activeTripIds.includes(tripId) || findUnsentStep(steps, tripId),
    );
    if (keptSteps.length < steps.length) {
      this.localStore.set(QUEUED_STEPS_KEY, keptSteps);
    }
  }

  private getSteps(): QueuedStep[] {
    return this.localStore.get(QUEUED_STEPS_KEY);
  }

  private updateStep(
    step: TripStep,
    changes: Partial<Pick<QueuedStep, 'status' | 'refusal'>>,
  ): void {
    // A reply can arrive after sign-out has cleared the store.
    if (this.isRunning) {
      this.localStore.set(
        QUEUED_STEPS_KEY,
        this.getSteps().map(other => (isSameStep(other, step) ? {...other, ...changes} : other)),
      );
    }
  }

  private sendTripSteps(tripId: string): Promise<void> {
    const transmission =
      this.transmissions.get(tripId) ??
      this.sendUntilBlocked(tripId).finally(() => this.transmissions.delete(tripId));
    this.transmissions.set(tripId, transmission);
    return transmission;
  }

  private async sendUntilBlocked(tripId: string): Promise<void> {
    while (this.isRunning && this.isOnline.getSnapshot()) {
      const step = findUnsentStep(this.getSteps(), tripId);
      if (step === undefined) {
        return;
      }
      try {
        await this.sendStep(step);
        this.updateStep(step, {status: 'confirmed'});
      } catch (error) {
        // A token refresh that fails for lack of signal is reported as `unauthenticated`.
        const isRetryable = hasErrorCode(error, ...RETRYABLE_ERROR_CODES, 'unauthenticated');
        if (!isRetryable) {
          const {code, details} = error as OyenkoError;
          this.updateStep(step, {status: 'refused', refusal: {code, details}});
        }
        return;
      }
    }
  }
}
