import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../data/driverSession';
import type {PresentedOffer} from '../data/OfferPresenter';

/** The open request, if it belongs in `placement`: the panel of an idle Drive tab, or the overlay. */
export function usePlacedOffer(placement: 'panel' | 'overlay'): PresentedOffer | null {
  const {offers, isDriveTabFocused} = useDriverSession();
  const offer = useObservable(offers.offer);
  const isFocused = useObservable(isDriveTabFocused);
  if (offer === null) {
    return null;
  }
  const isVehicleIdle = offer.plan.stops.every(stop => stop.tripId === offer.request.id);
  return (isFocused && isVehicleIdle) === (placement === 'panel') ? offer : null;
}
