import type {ReactElement} from 'react';
import {seatPaths} from '@domain/documents/seats';
import {useDocument} from '@/shared/firebase';
import {useHeldBookings} from '../hooks/useHeldBookings';

function CachedTicket({bookingId}: {bookingId: string}): null {
  useDocument(seatPaths.booking(bookingId), {isCached: true});
  useDocument(seatPaths.pin(bookingId), {isCached: true});
  return null;
}

/**
 * Renders nothing. It keeps each upcoming ticket and its PIN in the cache, so that they open offline
 * even weeks after booking or on a new phone.
 */
export function OfflineTickets(): ReactElement[] {
  return useHeldBookings().map(({id}) => <CachedTicket key={id} bookingId={id} />);
}
