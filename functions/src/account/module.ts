import type {AccountCallables} from '@domain/callables/account';
import type {ServerModule} from '../core/serverModule';

export const accountModule: ServerModule<AccountCallables> = {callables: {}};
