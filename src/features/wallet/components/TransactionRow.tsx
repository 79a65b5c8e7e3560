import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LedgerRow} from '@domain/documents/ledger';
import {Badge, ListRow} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {STATUS_TONES, useRowPresenter} from '../hooks/useRowPresenter';

export function TransactionRow({row, timeText}: {row: LedgerRow; timeText: string}): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const {title, icon, tone, amountText, amountColor} = useRowPresenter()(row);
  return (
    <ListRow
      title={title}
      subtitle={row.description}
      icon={icon}
      tone={tone}
      value={amountText}
      valueColor={amountColor}
      trailing={
        row.status === 'success' ? (
          timeText
        ) : (
          <Badge label={t(`status.${row.status}`)} tone={STATUS_TONES[row.status]} />
        )
      }
      onPress={() => navigation.navigate('Transaction', {rowId: row.id})}
    />
  );
}
