import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import {InlineNotice, RowsSkeleton} from '@/shared/design-system';
import type {Resource} from '@/shared/firebase';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useIsOnline} from '@/shared/services';

/** Stands in for the suggestions while there are no landmarks, and says why. */
export function SuggestionsPlaceholder({resource}: {resource: Resource<Landmark[]>}): ReactElement {
  const {t} = useTranslation(['home', 'common', 'landmarks']);
  const isOnline = useIsOnline();
  const errorText = useErrorText(resource.error);
  if (resource.data) {
    return (
      <InlineNotice
        icon="map-marker-off-outline"
        title={t('landmarks:noLandmarks.title')}
        text={t('landmarks:noLandmarks.body')}
      />
    );
  }
  if (!isOnline) {
    return <InlineNotice icon="wifi-off" text={t('landmarksOffline')} />;
  }
  if (errorText !== undefined) {
    const action = {label: t('common:retry'), onPress: resource.retry};
    return <InlineNotice tone="red" text={errorText} action={action} />;
  }
  return <RowsSkeleton rowCount={2} />;
}
