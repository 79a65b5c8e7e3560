import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {OyenkoError} from '@domain/errors';
import type {Resource} from '../../firebase';
import {useErrorText} from '../../i18n/useErrorText';
import {useIsOnline} from '../../services';
import {EmptyState} from './EmptyState';
import {RowsSkeleton} from './Skeleton';

interface PendingStateProps {
  error: OyenkoError | null;
  onRetry: () => void;
  skeleton?: ReactNode;
}

/** What stands in for data that has not arrived: the offline, error or loading state. */
export function PendingState({error, onRetry, skeleton}: PendingStateProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const errorText = useErrorText(error);
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('offline.title')}
        body={t('offline.body')}
      />
    );
  }
  if (errorText !== undefined) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="red"
        title={t('loadFailed')}
        body={errorText}
        action={{label: t('retry'), onPress: onRetry}}
      />
    );
  }
  return <>{skeleton ?? <RowsSkeleton />}</>;
}

interface ResourceViewProps<T> {
  resource: Resource<T | null>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Renders `children` once the data exists, and the matching state until then. */
export function ResourceView<T>({
  resource,
  skeleton,
  children,
}: ResourceViewProps<T>): ReactElement {
  const {t} = useTranslation(['common', 'errors']);
  const {data, error, retry} = resource;
  if (data === undefined) {
    return <PendingState error={error} onRetry={retry} skeleton={skeleton} />;
  }
  if (data === null) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('loadFailed')}
        body={t('errors:notFound')}
      />
    );
  }
  return <>{children(data)}</>;
}
