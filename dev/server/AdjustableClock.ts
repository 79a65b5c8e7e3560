import type {Clock, EpochMs} from '@domain/time';

/** The system time plus an offset. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): EpochMs {
    return Date.now() + this.offsetMs;
  }
}
