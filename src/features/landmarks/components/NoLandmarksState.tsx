import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/shared/design-system';

export function NoLandmarksState({
  action,
}: Pick<ComponentProps<typeof EmptyState>, 'action'>): ReactElement {
  const {t} = useTranslation('landmarks');
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('noLandmarks.title')}
      body={t('noLandmarks.body')}
      action={action}
    />
  );
}
