import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TripKind} from '@domain/documents/trip';
import {EmptyState, PendingState, Screen} from '@/shared/design-system';
import type {Resource} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';

interface RouteUnavailableProps {
  kind: TripKind;
  route: Resource<unknown>;
}

/** The booking screen while its landmarks load, or after one was deactivated. */
export function RouteUnavailable({kind, route}: RouteUnavailableProps): ReactElement {
  const {t} = useTranslation('booking');
  const navigation = useAppNavigation();
  return (
    <Screen title={t(`route.title.${kind}`)}>
      {route.data === undefined ? (
        <PendingState error={route.error} onRetry={route.retry} />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('route.unavailableTitle')}
          body={t('route.unavailableBody')}
          action={{
            label: t('route.change'),
            onPress: () => navigation.popTo('ChooseRoute', {kind}),
          }}
        />
      )}
    </Screen>
  );
}
