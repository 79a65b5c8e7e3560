import {useEffect, useState, type ReactElement} from 'react';
import {useIsFocused} from '@react-navigation/native';
import type {Trip} from '@domain/documents/trip';
import {NotificationBell} from '@/features/notifications';
import {MapControls, MapScreen} from '@/shared/map';
import {EndedTripCard} from '../components/EndedTripCard';
import {IdleAction, IdlePanel} from '../components/IdlePanel';
import {ModeSwitchPill} from '../components/ModeSwitchPill';
import {OfferActions} from '../components/offer/OfferActions';
import {OfferDetails} from '../components/offer/OfferDetails';
import {RiderRatingSheet} from '../components/RiderRatingSheet';
import {RouteNotices} from '../components/RouteNotices';
import {LocationNotice, StatusCard} from '../components/StatusCard';
import {StopAction} from '../components/stops/StopAction';
import {StopDetails} from '../components/stops/StopDetails';
import {StopList} from '../components/stops/StopList';
import {useDriverSession} from '../data/driverSession';
import {getStopKey} from '../data/tripSteps';
import {useDriveMap} from '../hooks/useDriveMap';
import {useDriverRoute} from '../hooks/useDriverRoute';
import {useOnlineSwitch} from '../hooks/useOnlineSwitch';
import {usePlacedOffer} from '../hooks/usePlacedOffer';
import {useEndedTrips} from '../hooks/useRouteTracking';
import {useSelectedStop} from '../hooks/useSelectedStop';

export function DriveTab(): ReactElement {
  const {isDriveTabFocused} = useDriverSession();
  const isFocused = useIsFocused();
  const onlineSwitch = useOnlineSwitch();
  const {stops} = useDriverRoute();
  const [endedTrips, dismissEndedTrip] = useEndedTrips();
  const [stop, selectStop] = useSelectedStop(stops);
  // Held here, so that a request that replaces the panel keeps a half-written comment.
  const [ratedTrip, setRatedTrip] = useState<Trip | null>(null);
  const panelOffer = usePlacedOffer('panel');
  const offer = stop ? null : panelOffer;
  const map = useDriveMap(stops, stop, offer?.request);

  useEffect(() => isDriveTabFocused.set(isFocused), [isDriveTabFocused, isFocused]);

  function renderFooter(): ReactElement | null {
    if (stop) {
      return <StopAction key={getStopKey(stop)} stop={stop} />;
    }
    if (offer && !offer.isUnavailable) {
      return <OfferActions key={offer.request.id} request={offer.request} />;
    }
    return onlineSwitch.isOn ? null : <IdleAction onlineSwitch={onlineSwitch} />;
  }

  // On a trip the switch cannot be used, so the map gets its space.
  const controls = stop ? (
    <LocationNotice onlineSwitch={onlineSwitch} />
  ) : (
    <>
      <StatusCard onlineSwitch={onlineSwitch} />
      {!offer && (
        <MapControls>
          <ModeSwitchPill />
          <NotificationBell />
        </MapControls>
      )}
    </>
  );
  return (
    <>
      <MapScreen map={map} controls={controls} footer={renderFooter()}>
        <RouteNotices />
        {offer && <OfferDetails key={offer.request.id} offer={offer} />}
        {stop && <StopDetails key={getStopKey(stop)} stop={stop} />}
        {stop && <StopList stops={stops} selectedStop={stop} onSelect={selectStop} />}
        {!offer &&
          endedTrips.map(reference => (
            <EndedTripCard
              key={reference.tripId}
              reference={reference}
              onRate={setRatedTrip}
              onDismiss={() => dismissEndedTrip(reference.tripId)}
            />
          ))}
        {!stop && !offer && <IdlePanel onlineSwitch={onlineSwitch} />}
      </MapScreen>
      {ratedTrip && <RiderRatingSheet trip={ratedTrip} onClose={() => setRatedTrip(null)} />}
    </>
  );
}
