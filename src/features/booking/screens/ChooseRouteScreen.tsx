import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Landmark} from '@domain/documents/campus';
import {
  LandmarkList,
  NoLandmarksState,
  searchLandmarks,
  toLandmarkPins,
} from '@/features/landmarks';
import {useAccount, useLandmarks} from '@/shared/account';
import {Button, Column, IconButton, PendingState, Screen, space} from '@/shared/design-system';
import {CampusMap} from '@/shared/map';
import type {RouteSelection, ScreenProps} from '@/shared/navigation';
import {RouteInputs} from '../components/RouteInputs';
import {useRouteDraft} from '../hooks/useRouteDraft';

export function ChooseRouteScreen({
  navigation,
  route: {params},
}: ScreenProps<'ChooseRoute'>): ReactElement {
  const {t} = useTranslation(['booking', 'common']);
  const {center} = useAccount().campus;
  const resource = useLandmarks();
  const landmarks = resource.data ?? [];
  const [searchText, setSearchText] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);

  function openBooking(selection: RouteSelection): void {
    Keyboard.dismiss();
    navigation.navigate(params.kind === 'ride' ? 'BookRide' : 'RequestDelivery', selection);
  }

  const draft = useRouteDraft(landmarks, params, openBooking);
  const {pickup, dropoff} = draft.ends;
  const otherEndpoint = draft.activeEnd === 'pickup' ? 'dropoff' : 'pickup';
  const otherEnd = draft.ends[otherEndpoint];
  const candidates = landmarks.filter(landmark => landmark !== otherEnd);

  function chooseLandmark(landmark: Landmark | undefined): void {
    if (landmark) {
      setSearchText('');
      draft.chooseLandmark(landmark);
    }
  }

  function renderChoices(): ReactElement {
    if (!resource.data) {
      return (
        <Column fill style={{padding: space.lg}}>
          <PendingState error={resource.error} onRetry={resource.retry} />
        </Column>
      );
    }
    if (!isMapShown || searchText !== '') {
      return (
        <LandmarkList
          landmarks={candidates}
          searchText={searchText}
          origin={otherEnd}
          onSelect={chooseLandmark}
        />
      );
    }
    return (
      <Column fill style={{marginTop: space.lg}}>
        <CampusMap
          focus={[center, ...landmarks]}
          pins={[
            ...(otherEnd
              ? [{...otherEnd, kind: otherEndpoint, label: otherEnd.name} as const]
              : []),
            ...toLandmarkPins(candidates, chooseLandmark),
          ]}
        />
      </Column>
    );
  }

  if (resource.data?.length === 0) {
    return (
      <Screen isPlain title={t(`route.title.${params.kind}`)}>
        <NoLandmarksState
          action={{label: t('route.leave'), variant: 'secondary', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isFixed
      isPlain
      title={t(`route.title.${params.kind}`)}
      headerAction={
        <IconButton
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          label={t(isMapShown ? 'route.showList' : 'route.showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
      footer={
        pickup &&
        dropoff && (
          <Button
            label={t('common:continue')}
            onPress={() => openBooking({pickupId: pickup.id, dropoffId: dropoff.id})}
          />
        )
      }>
      <RouteInputs
        draft={draft}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onSubmitSearch={() =>
          searchText.trim() && chooseLandmark(searchLandmarks(candidates, searchText)[0])
        }
      />
      {renderChoices()}
    </Screen>
  );
}
