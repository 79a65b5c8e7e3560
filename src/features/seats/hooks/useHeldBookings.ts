import type {SeatBooking} from '@domain/documents/seats';
import {queryPassengerBookings} from '@domain/queries/seats';
import {useAccount} from '@/shared/account';
import {useQuery} from '@/shared/firebase';

/** The user's tickets for trips still to come, soonest first. */
export function useHeldBookings(): SeatBooking[] {
  const {user} = useAccount();
  const {data = []} = useQuery(queryPassengerBookings(user.id, true), {isCached: true});
  return data.filter(({state}) => state === 'held').sort((a, b) => a.departAt - b.departAt);
}
