import type {DisputeCallables} from '@domain/callables/disputes';
import type {ServerModule} from '../core/serverModule';

export const disputeModule: ServerModule<DisputeCallables> = {callables: {}};
