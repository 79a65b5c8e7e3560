import type {PaymentCallables} from '@domain/callables/payments';
import type {ServerModule} from '../core/serverModule';

export const paymentModule: ServerModule<PaymentCallables> = {callables: {}};
