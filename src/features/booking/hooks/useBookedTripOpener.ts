import type {TripReference} from '@domain/documents/trip';
import {useDependencies} from '@/di';
import {useAppNavigation} from '@/shared/navigation';

/** Returns a function that replaces the booking screens with the new trip's screen. */
export function useBookedTripOpener(): (trip: TripReference) => void {
  const {system} = useDependencies();
  const navigation = useAppNavigation();
  return trip => {
    system.playHaptic('success');
    // Reusing the first route's key keeps the tabs mounted.
    const {key} = navigation.getState().routes[0]!;
    navigation.reset({
      index: 1,
      routes: [
        {key, name: 'Tabs'},
        {name: 'Trip', params: trip},
      ],
    });
  };
}
