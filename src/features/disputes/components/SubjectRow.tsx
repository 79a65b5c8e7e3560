import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dispute} from '@domain/documents/dispute';
import {formatMoney} from '@domain/money';
import {REFERENCE_TILES} from '@/shared/components';
import {Badge, ListRow} from '@/shared/design-system';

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
      {...REFERENCE_TILES[subject.refType]}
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
