import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation';
import {useDriverRoute} from '../hooks/useDriverRoute';
import {LinkPill} from './LinkPill';

/** Leads from another tab back to the route. Renders nothing without a next stop. */
export function DriverStopPill(): ReactElement | null {
  const {t} = useTranslation('driver');
  const navigation = useAppNavigation();
  const [nextStop] = useDriverRoute().stops;
  if (nextStop === undefined) {
    return null;
  }
  return (
    <LinkPill
      icon="steering"
      label={t('stop.pill', {landmark: nextStop.landmark.name})}
      onPress={() => navigation.navigate('Tabs', {screen: 'Drive'})}
    />
  );
}
