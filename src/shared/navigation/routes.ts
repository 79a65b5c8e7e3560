import type {NavigatorScreenParams} from '@react-navigation/native';
import type {BookingType} from '@domain/documents/booking';
import type {LedgerReferenceType} from '@domain/documents/ledger';
import type {Delivery, TripKind, TripReference} from '@domain/documents/trip';
import type {RideChoice} from '@domain/documents/user';
import type {MinorUnits} from '@domain/money';

export type TabRoutes = Record<
  'Home' | 'Activity' | 'Drive' | 'Earnings' | 'Wallet' | 'Account',
  undefined
>;

export interface RouteSelection {
  pickupId: string;
  dropoffId: string;
}

/**
 * The routes that one feature opens in another. A feature adds the routes that only it opens by
 * merging them into this interface in its own `routes.ts`.
 */
export interface AppRoutes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Leads to `BookRide` or `RequestDelivery`. */
  ChooseRoute: {kind: TripKind} & Partial<RouteSelection>;
  BookRide: RouteSelection & Partial<RideChoice>;
  /** `parcel` prefills the form when a delivery is tried again. */
  RequestDelivery: RouteSelection & {
    parcel?: Pick<Delivery, 'recipientName' | 'description' | 'urgency' | 'itemImageId'>;
  };
  /** The requester's view of a ride or delivery, live or ended. */
  Trip: TripReference;
  /** The receipt, for the requester or the driver. */
  TripReceipt: TripReference;
  /** With `shortfall`, the amount covers it and success returns to the calling screen. */
  TopUp: {shortfall: MinorUnits} | undefined;
  Transaction: {rowId: string};
  /** Asks the transport office to pay the user's balance out. */
  BalanceRequest: undefined;
  Chat: {conversationId: string};
  Notifications: undefined;
  IntercityList: undefined;
  EventList: undefined;
  /** A passenger's seat booking. */
  Ticket: {bookingId: string};
  /** A driver's offers and assigned shuttles. */
  DriverDepartures: undefined;
  /** A driver's passenger list for one offer or shuttle. */
  Departure: {departureId: string};
  DriverApplication: undefined;
  ReportProblem: {refType: BookingType | LedgerReferenceType; refId: string};
  MyReports: undefined;
  Dispute: {disputeId: string};
  AdminHome: undefined;
  AdminEvents: {campusId: string};
  AdminDisputes: {campusId: string};
  /** Balance requests, stale withdrawals and reconciliation mismatches. */
  AdminPayments: {campusId: string};
}
