import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LedgerRow} from '@domain/documents/ledger';
import {paymentPaths} from '@domain/documents/payment';
import type {Trip} from '@domain/documents/trip';
import {formatReferenceCode} from '@domain/referenceCode';
import {RouteSummary} from '@/shared/components';
import {Card, DetailRow, Divider, space} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {CopyButton} from './CopyButton';

export function TransactionFacts({row, trip}: {row: LedgerRow; trip?: Trip | null}): ReactElement {
  const {t} = useTranslation(['wallet', 'common']);
  const {formatAmount, formatDate, formatDistance, formatTime} = useFormatters();
  const withdrawalPath = row.refType === 'withdrawal' ? paymentPaths.withdrawal(row.refId) : null;
  const accountName = useDocument(withdrawalPath).data?.account?.accountName;
  const reference = formatReferenceCode(row.refId);
  const hasMovedMoney = row.kind !== 'topup' || row.status === 'success';
  return (
    <Card gap="md">
      {trip ? (
        <>
          <RouteSummary
            origin={trip.pickup.name}
            destination={trip.dropoff.name}
            originNote={t(`common:product.${trip.kind === 'ride' ? trip.type : 'delivery'}`)}
            destinationNote={formatDistance(trip.distanceKm)}
          />
          <Divider />
        </>
      ) : (
        <DetailRow label={t('detail.details')} value={row.description} />
      )}
      {accountName !== undefined && (
        <DetailRow label={t('detail.accountName')} value={accountName} />
      )}
      <DetailRow
        label={t('detail.date')}
        value={`${formatDate(row.createdAt)} · ${formatTime(row.createdAt)}`}
      />
      {row.debtChange !== 0 && (
        <DetailRow
          label={t(row.debtChange > 0 ? 'detail.debtAdded' : 'detail.debtRepaid')}
          value={formatAmount(Math.abs(row.debtChange))}
        />
      )}
      {hasMovedMoney && (
        <DetailRow label={t('detail.balanceAfter')} value={formatAmount(row.availableAfter)} />
      )}
      <DetailRow
        label={t('detail.reference')}
        value={
          <View style={styles.reference}>
            <CopyButton
              text={reference}
              label={reference}
              accessibilityLabel={t('detail.copyReference', {reference})}
            />
          </View>
        }
      />
    </Card>
  );
}

// The button's touch target overlaps the gaps, so that its row is as tall as the others.
const styles = StyleSheet.create({reference: {marginVertical: -space.md, marginRight: -space.sm}});
