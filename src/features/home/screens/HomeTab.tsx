import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import type {TripKind} from '@domain/documents/trip';
import {sortByDistance} from '@domain/geography';
import {findNearbyLandmark, isNearby, toLandmarkPins} from '@/features/landmarks';
import {useAccount, useLandmarks} from '@/shared/account';
import {InlineNotice} from '@/shared/design-system';
import {MapScreen, useDevicePosition, type MapPin} from '@/shared/map';
import {useAppNavigation} from '@/shared/navigation';
import {HomeControls} from '../components/HomeControls';
import {RideSuggestions} from '../components/RideSuggestions';
import {ServiceTiles} from '../components/ServiceTiles';
import {SuggestionsPlaceholder} from '../components/SuggestionsPlaceholder';
import {WhereToButton} from '../components/WhereToButton';

const FOCUSED_LANDMARK_COUNT = 10;

export function HomeTab(): ReactElement {
  const {t} = useTranslation('errors');
  const navigation = useAppNavigation();
  const {user, campus} = useAccount();
  const resource = useLandmarks();
  const landmarks = resource.data ?? [];
  const position = useDevicePosition();
  const nearbyLandmark = findNearbyLandmark(landmarks, position);

  // The picker starts from Home's position, because a new fix can take several seconds.
  function openPicker(kind: TripKind): void {
    navigation.navigate('ChooseRoute', {kind, pickupId: nearbyLandmark?.id});
  }

  function chooseDropoff({id: dropoffId}: Landmark): void {
    if (nearbyLandmark && nearbyLandmark.id !== dropoffId) {
      navigation.navigate('BookRide', {pickupId: nearbyLandmark.id, dropoffId});
    } else {
      navigation.navigate('ChooseRoute', {kind: 'ride', dropoffId});
    }
  }

  const userPins: MapPin[] = position
    ? [{kind: 'user', id: 'user', lat: position.lat, lng: position.lng}]
    : [];
  const center = nearbyLandmark ?? campus.center;
  const focus = [
    center,
    ...userPins.filter(pin => isNearby(pin, center)),
    ...sortByDistance(landmarks, center).slice(0, FOCUSED_LANDMARK_COUNT),
  ];
  return (
    <MapScreen
      controls={<HomeControls />}
      map={{focus, pins: [...userPins, ...toLandmarkPins(landmarks, chooseDropoff)]}}>
      {user.isSuspended && <InlineNotice tone="red" text={t('accountSuspended')} />}
      <WhereToButton onPress={() => openPicker('ride')} />
      <ServiceTiles onChooseRoute={openPicker} />
      {landmarks.length > 0 ? (
        <RideSuggestions
          landmarks={landmarks}
          nearbyLandmark={nearbyLandmark}
          onChooseDropoff={chooseDropoff}
        />
      ) : (
        <SuggestionsPlaceholder resource={resource} />
      )}
    </MapScreen>
  );
}
