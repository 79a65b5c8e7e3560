import type {ImageCallables} from '@domain/callables/images';
import type {ServerModule} from '../core/serverModule';

export const imageModule: ServerModule<ImageCallables> = {callables: {}};
