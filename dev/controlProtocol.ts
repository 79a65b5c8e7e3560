import type {EpochMs} from '@domain/time';

export interface ReceivedMessage {
  address: string;
  text: string;
}

/** The reply to `GET /state` on the control server. */
export interface ControlState {
  /** Newest first. */
  messages: ReceivedMessage[];
  now: EpochMs;
  clockOffsetMs: number;
  isDriverSimulated: boolean;
}
