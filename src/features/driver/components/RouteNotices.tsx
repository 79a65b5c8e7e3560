import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InlineNotice} from '@/shared/design-system';
import {listUnblockedSteps} from '../data/tripSteps';
import {useDriverRoute} from '../hooks/useDriverRoute';

/** Where the route on screen may differ from the server's: unconfirmed steps or a failed load. */
export function RouteNotices(): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {resource, steps} = useDriverRoute();
  const stepNames = steps
    .filter(step => step.status === 'unconfirmed')
    .filter(step => listUnblockedSteps(steps, step.request.tripId).includes(step))
    .map(step => t(`unconfirmed.${step.name}`));
  return (
    <>
      {resource.error && (
        <InlineNotice
          tone="red"
          text={t('idle.routeFailed')}
          action={{label: t('common:retry'), onPress: resource.retry}}
        />
      )}
      {stepNames.length > 0 && (
        <InlineNotice
          tone="yellow"
          icon="cloud-clock-outline"
          title={t('unconfirmed.title')}
          text={t('unconfirmed.body', {steps: [...new Set(stepNames)].join(', ')})}
        />
      )}
    </>
  );
}
