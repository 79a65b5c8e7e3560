import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LedgerRow} from '@domain/documents/ledger';
import {queryRowsOfReference} from '@domain/queries/payments';
import {Card, Divider, ListRow, SectionTitle} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useRowPresenter} from '../hooks/useRowPresenter';

/** Every movement of the money behind `row`, oldest first. Renders nothing if `row` is the only one. */
export function RelatedRows({
  row,
  payeeName,
}: {
  row: LedgerRow;
  payeeName?: string;
}): ReactElement | null {
  const {t} = useTranslation('wallet');
  const {formatDayAndTime} = useFormatters();
  const presentRow = useRowPresenter();
  const steps = (useQuery(queryRowsOfReference(row.walletId, row.refId)).data ?? [])
    .filter(({refType}) => refType === row.refType)
    .sort((left, right) => left.sequence - right.sequence);
  if (steps.length < 2) {
    return null;
  }
  return (
    <Card>
      <SectionTitle title={t('detail.relatedRows')} />
      {steps.map((step, index) => {
        const {title, icon, tone, amountText, amountColor} = presentRow(step);
        const time = formatDayAndTime(step.createdAt);
        const isPaidToDriver = payeeName && (step.kind === 'release' || step.kind === 'fee');
        return (
          <Fragment key={step.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={step.kind === 'refund' ? t('detail.returned') : title}
              subtitle={isPaidToDriver ? t('detail.paidTo', {time, name: payeeName}) : time}
              icon={icon}
              tone={tone}
              value={amountText}
              valueColor={amountColor}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
