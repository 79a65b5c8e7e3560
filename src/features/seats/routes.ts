import type {Campus} from '@domain/documents/campus';
import type {CampusEvent, Shuttle} from '@domain/documents/seats';

declare module '@/shared/navigation/routes' {
  interface AppRoutes {
    BookOffer: {departureId: string};
    CreateOffer: undefined;
    Event: {eventId: string};
    AdminEvent: {campus: Campus; eventId: string};
    /** Without `event`, it creates one. The form starts from this copy and ignores later changes. */
    EditEvent: {campus: Campus; event?: CampusEvent};
    /** Without `shuttle`, it creates one. */
    EditShuttle: {campus: Campus; event: CampusEvent; shuttle?: Shuttle};
  }
}
