import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InlineNotice} from '@/shared/design-system';
import {listUnblockedSteps} from '../data/tripSteps';
import {useDriverRoute} from '../hooks/useDriverRoute';

/** Where the route on screen may differ from the server's: unconfirmed steps or a failed load. */
export function RouteNotices(): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {resource, steps} = useDriverRoute();
  const allStepNames = steps
    .filter(step => step.status === 'unconfirmed')
    .filter(step => listUnblockedSteps(steps, step.request.tripId).includes(step))
    .map(step => t(`unconfirmed.${step.name}`));
  const stepNames = [...new Set(allStepNames)];
  const lastItem = stepNames.pop();
  const items = stepNames.join(', ');
  return (
    <>
      {resource.error && (
        <InlineNotice
          tone="red"
          text={t('idle.routeFailed')}
          action={{label: t('common:retry'), onPress: resource.retry}}
        />
      )}
      {lastItem !== undefined && (
        <InlineNotice
          tone="yellow"
          icon="cloud-clock-outline"
          title={t('unconfirmed.title')}
          text={t('unconfirmed.body', {
            steps: items ? t('unconfirmed.list', {items, lastItem}) : lastItem,
          })}
        />
      )}
    </>
  );
}
