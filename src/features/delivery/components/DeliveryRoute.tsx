import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteDetails} from '@/features/booking';
import {LandmarkField} from '@/features/landmarks';
import {useLandmarks} from '@/shared/account';
import {Column} from '@/shared/design-system';
import type {RouteSelection} from '@/shared/navigation';

interface DeliveryRouteProps {
  route: RouteDetails;
  onChange: (selection: RouteSelection) => void;
}

/** Changes the route in place, so that the rest of the form keeps its contents. */
export function DeliveryRoute({route, onChange}: DeliveryRouteProps): ReactElement {
  const {pickup, dropoff} = route;
  const {t} = useTranslation('booking');
  const landmarks = useLandmarks().data ?? [];
  return (
    <Column gap="sm">
      <LandmarkField
        label={t('route.label.pickup')}
        landmarks={landmarks.filter(({id}) => id !== dropoff.id)}
        value={pickup}
        onChange={({id}) => onChange({pickupId: id, dropoffId: dropoff.id})}
      />
      <LandmarkField
        label={t('route.label.dropoff')}
        landmarks={landmarks.filter(({id}) => id !== pickup.id)}
        value={dropoff}
        onChange={({id}) => onChange({pickupId: pickup.id, dropoffId: id})}
      />
    </Column>
  );
}
