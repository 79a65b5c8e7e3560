import type {AdminCallables} from '@domain/callables/admin';
import type {ServerModule} from '../core/serverModule';

export const adminModule: ServerModule<AdminCallables> = {callables: {}};
