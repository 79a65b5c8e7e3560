import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverStatus, IdStatus} from '@domain/documents/user';
import {Badge, type Tone} from '@/shared/design-system';

const STATUS_TONES: Record<IdStatus | DriverStatus, Tone> = {
  none: 'neutral',
  pending: 'yellow',
  verified: 'green',
  approved: 'green',
  rejected: 'red',
  suspended: 'red',
};

export function StatusBadge({status}: {status: IdStatus | DriverStatus}): ReactElement {
  const {t} = useTranslation('admin');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
