import {getTargetRoute, isRouteOpen} from '../notificationTargets';

test.each([
  [{screen: 'trip', kind: 'delivery', tripId: 'a'}, 'Trip', {kind: 'delivery', tripId: 'a'}],
  [{screen: 'chat', conversationId: 'a'}, 'Chat', {conversationId: 'a'}],
  [{screen: 'transaction', rowId: 'a'}, 'Transaction', {rowId: 'a'}],
  [{screen: 'ticket', bookingId: 'a'}, 'Ticket', {bookingId: 'a'}],
  [{screen: 'departure', departureId: 'a'}, 'Departure', {departureId: 'a'}],
  [{screen: 'dispute', disputeId: 'a'}, 'Dispute', {disputeId: 'a'}],
  [{screen: 'driverApplication'}, 'DriverApplication', undefined],
  [{screen: 'drive'}, 'Tabs', {screen: 'Drive'}],
  [{screen: 'wallet'}, 'Tabs', {screen: 'Wallet'}],
  [{screen: 'account'}, 'Tabs', {screen: 'Account'}],
])('target %j opens %s', (target, name, params) => {
  expect(getTargetRoute(target, 'driver')).toEqual({name, params});
});

test('a drive target opens Home in Student mode, which has no Drive tab', () => {
  expect(getTargetRoute({screen: 'drive'}, 'rider').params).toEqual({screen: 'Home'});
});

test('a chat is not open while another conversation is on screen', () => {
  const route = {name: 'Chat', params: {conversationId: 'a'}};

  expect(isRouteOpen(route, {name: 'Chat', params: {conversationId: 'b'}})).toBe(false);
});
