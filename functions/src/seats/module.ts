import type {SeatCallables} from '@domain/callables/seats';
import type {ServerModule} from '../core/serverModule';

export const seatModule: ServerModule<SeatCallables> = {callables: {}};
