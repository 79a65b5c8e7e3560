import type {FeatureScreens} from '@/shared/navigation';
import './routes';
import {AdminEventScreen} from './screens/AdminEventScreen';
import {AdminEventsScreen} from './screens/AdminEventsScreen';
import {BookOfferScreen} from './screens/BookOfferScreen';
import {CreateOfferScreen} from './screens/CreateOfferScreen';
import {DepartureScreen} from './screens/DepartureScreen';
import {DriverDeparturesScreen} from './screens/DriverDeparturesScreen';
import {EditEventScreen} from './screens/EditEventScreen';
import {EditShuttleScreen} from './screens/EditShuttleScreen';
import {EventListScreen} from './screens/EventListScreen';
import {EventScreen} from './screens/EventScreen';
import {IntercityListScreen} from './screens/IntercityListScreen';
import {TicketScreen} from './screens/TicketScreen';

export {OfflineTickets} from './components/OfflineTickets';

export const seatScreens: FeatureScreens = {
  IntercityList: IntercityListScreen,
  BookOffer: BookOfferScreen,
  CreateOffer: CreateOfferScreen,
  EventList: EventListScreen,
  Event: EventScreen,
  Ticket: TicketScreen,
  DriverDepartures: DriverDeparturesScreen,
  Departure: DepartureScreen,
  AdminEvents: AdminEventsScreen,
  AdminEvent: AdminEventScreen,
  EditEvent: EditEventScreen,
  EditShuttle: EditShuttleScreen,
};
