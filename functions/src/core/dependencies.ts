import type {Auth} from 'firebase-admin/auth';
import type {NotificationTarget} from '@domain/documents/notification';
import type {Clock} from '@domain/time';
import type {DocumentStore} from './DocumentStore';
import type {PaymentGateway} from './paymentGateway';

export interface EmailSender {
  send(address: string, subject: string, text: string): Promise<void>;
}

export interface SmsSender {
  send(phoneNumber: string, text: string): Promise<void>;
}

export interface PushOptions {
  /** A second notification with the same id replaces the first. */
  id: string;
  target: NotificationTarget;
}

export interface PushSender {
  register(userId: string, token: string): Promise<void>;
  send(userId: string, title: string, body: string, options: PushOptions): Promise<void>;
}

export interface ServerSettings {
  /** The HMAC key of stored sign-in codes. */
  signInCodeKey: string;
  /** The public URL under which the HTTP functions are served, without a trailing slash. */
  functionsBaseUrl: string;
}

export interface ServerDependencies {
  store: DocumentStore;
  auth: Auth;
  clock: Clock;
  emailSender: EmailSender;
  smsSender: SmsSender;
  pushSender: PushSender;
  paymentGateway: PaymentGateway;
  settings: ServerSettings;
}
