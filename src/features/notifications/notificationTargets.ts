import type {NotificationTarget} from '@domain/documents/notification';
import type {UserAccount} from '@domain/documents/user';
import type {IconName, Tone} from '@/shared/design-system';
import type {RouteParams} from '@/shared/navigation';

type TargetRoute = {
  [Name in keyof RouteParams]: {name: Name; params: RouteParams[Name]};
}[keyof RouteParams];

export function getTargetRoute(target: NotificationTarget, mode: UserAccount['mode']): TargetRoute {
  switch (target.screen) {
    case 'trip':
      return {name: 'Trip', params: {kind: target.kind, tripId: target.tripId}};
    case 'chat':
      return {name: 'Chat', params: {conversationId: target.conversationId}};
    case 'transaction':
      return {name: 'Transaction', params: {rowId: target.rowId}};
    case 'ticket':
      return {name: 'Ticket', params: {bookingId: target.bookingId}};
    case 'departure':
      return {name: 'Departure', params: {departureId: target.departureId}};
    case 'dispute':
      return {name: 'Dispute', params: {disputeId: target.disputeId}};
    case 'driverApplication':
      return {name: 'DriverApplication', params: undefined};
    case 'drive':
      // The Drive tab exists only in Driver mode; Home has the switch to it.
      return {name: 'Tabs', params: {screen: mode === 'driver' ? 'Drive' : 'Home'}};
    case 'wallet':
      return {name: 'Tabs', params: {screen: 'Wallet'}};
    case 'account':
      return {name: 'Tabs', params: {screen: 'Account'}};
  }
}

/** Never true for a tab, because the current route is the tab's own and not `Tabs`. */
export function isRouteOpen(
  {name, params}: TargetRoute,
  currentRoute: {name: string; params?: object} | undefined,
): boolean {
  const currentParams: Record<string, unknown> = {...currentRoute?.params};
  return (
    currentRoute?.name === name &&
    Object.entries(params ?? {}).every(([key, value]) => currentParams[key] === value)
  );
}

type TargetStyle = {name: IconName; tone: Tone};

const TARGET_STYLES: Record<NotificationTarget['screen'], TargetStyle> = {
  trip: {name: 'rickshaw', tone: 'green'},
  chat: {name: 'message-text-outline', tone: 'blue'},
  transaction: {name: 'wallet-outline', tone: 'green'},
  wallet: {name: 'wallet-outline', tone: 'green'},
  ticket: {name: 'ticket-outline', tone: 'purple'},
  departure: {name: 'van-passenger', tone: 'blue'},
  dispute: {name: 'scale-balance', tone: 'yellow'},
  drive: {name: 'steering', tone: 'green'},
  driverApplication: {name: 'card-account-details-outline', tone: 'blue'},
  account: {name: 'account-outline', tone: 'purple'},
};

export function getTargetStyle(target: NotificationTarget): TargetStyle {
  return target.screen === 'trip' && target.kind === 'delivery'
    ? {name: 'package-variant-closed', tone: 'orange'}
    : TARGET_STYLES[target.screen];
}
