import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {PendingScreen} from '@/shared/components';
import {IconButton} from '@/shared/design-system';
import {MapControls, MapScreen} from '@/shared/map';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {ActiveTripActions} from '../components/ActiveTripActions';
import {EndedTripActions} from '../components/EndedTripActions';
import {SafetySheet} from '../components/SafetySheet';
import {ActiveTripPanel, EndedTripPanel} from '../components/TripPanels';
import {useDriverFix, useTrip} from '../hooks/useTrip';
import {buildTripMap} from '../tripMap';

function TripView({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const fix = useDriverFix(trip);
  const [wasOpenedActive] = useState(trip.isActive);
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const controls = (
    <MapControls>
      <IconButton
        variant="floating"
        icon={trip.isActive ? 'chevron-down' : 'close'}
        label={t(trip.isActive ? 'minimise' : 'common:close')}
        onPress={navigation.goBack}
      />
      {trip.isActive && (
        <IconButton
          variant="floating"
          icon="shield-alert-outline"
          color="red"
          label={t('safety.title')}
          onPress={() => setIsSafetyOpen(true)}
        />
      )}
    </MapControls>
  );
  const footer = trip.isActive ? (
    <ActiveTripActions trip={trip} />
  ) : (
    <EndedTripActions trip={trip} isRatingPrompted={wasOpenedActive && !isSafetyOpen} />
  );
  return (
    <>
      <MapScreen
        isTracking={trip.isActive}
        map={buildTripMap(trip, fix)}
        controls={controls}
        footer={footer}>
        {trip.isActive ? <ActiveTripPanel trip={trip} fix={fix} /> : <EndedTripPanel trip={trip} />}
      </MapScreen>
      <SafetySheet
        trip={trip}
        driverPosition={fix}
        isOpen={isSafetyOpen}
        onClose={() => setIsSafetyOpen(false)}
      />
    </>
  );
}

export function TripScreen({route: {params}}: ScreenProps<'Trip'>): ReactElement {
  const {t} = useTranslation('trips');
  const resource = useTrip(params);
  return resource.data ? (
    <TripView key={params.tripId} trip={resource.data} />
  ) : (
    <PendingScreen
      title={t(`title.${params.kind}`)}
      resource={resource}
      cardHeights={[280, 56, 72, 72]}
    />
  );
}
