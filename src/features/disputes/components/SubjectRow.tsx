import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dispute} from '@domain/documents/dispute';
import type {LedgerReferenceType} from '@domain/documents/ledger';
import {formatMoney} from '@domain/money';
import {Badge, ListRow, type IconName, type Tone} from '@/shared/design-system';

const SUBJECT_TILES: Record<LedgerReferenceType, {icon: IconName; tone: Tone}> = {
  ride: {icon: 'rickshaw', tone: 'green'},
  delivery: {icon: 'package-variant-closed', tone: 'orange'},
  seat: {icon: 'bus-side', tone: 'blue'},
  topup: {icon: 'plus', tone: 'green'},
  withdrawal: {icon: 'bank-outline', tone: 'neutral'},
};

interface SubjectRowProps {
  subject: Pick<Dispute, 'refType' | 'description' | 'amount' | 'currency'>;
  /** Follows the kind of subject on the second line. */
  note?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** The trip, booking or payment that a report or dispute is about. */
export function SubjectRow({subject, note, trailing, onPress}: SubjectRowProps): ReactElement {
  const {t} = useTranslation('disputes');
  const kind = t(`subject.${subject.refType}`);
  return (
    <ListRow
      {...SUBJECT_TILES[subject.refType]}
      title={subject.description}
      subtitle={note === undefined ? kind : `${kind} · ${note}`}
      value={formatMoney(subject.amount, subject.currency)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

export function CaseStatusBadge({status}: {status: Dispute['status']}): ReactElement {
  const {t} = useTranslation('disputes');
  return <Badge label={t(`status.${status}`)} tone={status === 'open' ? 'yellow' : 'green'} />;
}
