import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import {sortByDistance} from '@domain/geography';
import {findNearbyLandmark, toLandmarkPins} from '@/features/landmarks';
import {useAccount, useLandmarks} from '@/shared/account';
import {InlineNotice, RowsSkeleton} from '@/shared/design-system';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {MapScreen, useDevicePosition, type MapPin} from '@/shared/map';
import {useAppNavigation} from '@/shared/navigation';
import {HomeControls} from '../components/HomeControls';
import {RideSuggestions} from '../components/RideSuggestions';
import {ServiceTiles} from '../components/ServiceTiles';
import {WhereToButton} from '../components/WhereToButton';

const FOCUSED_LANDMARK_COUNT = 10;

export function HomeTab(): ReactElement {
  const {t} = useTranslation(['common', 'errors']);
  const navigation = useAppNavigation();
  const {user, campus} = useAccount();
  const {data, error, retry} = useLandmarks();
  const errorText = useErrorText(error);
  const landmarks = data ?? [];
  const position = useDevicePosition();
  const nearbyLandmark = findNearbyLandmark(landmarks, position);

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
  const focus = [center, ...sortByDistance(landmarks, center).slice(0, FOCUSED_LANDMARK_COUNT)];
  return (
    <MapScreen
      controls={<HomeControls />}
      map={{focus, pins: [...userPins, ...toLandmarkPins(landmarks, chooseDropoff)]}}>
      {user.isSuspended && <InlineNotice tone="red" text={t('errors:accountSuspended')} />}
      <WhereToButton />
      <ServiceTiles />
      {data && (
        <RideSuggestions
          landmarks={data}
          nearbyLandmark={nearbyLandmark}
          onChooseDropoff={chooseDropoff}
        />
      )}
      {!data && errorText === undefined && <RowsSkeleton rowCount={2} />}
      {!data && errorText !== undefined && (
        <InlineNotice tone="red" text={errorText} action={{label: t('retry'), onPress: retry}} />
      )}
    </MapScreen>
  );
}
