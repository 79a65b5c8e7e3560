import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LedgerRow} from '@domain/documents/ledger';
import {tripPaths} from '@domain/documents/trip';
import {AppText, Badge, Button, Column, IconTile, space} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {STATUS_TONES, useRowPresenter} from '../hooks/useRowPresenter';
import {PaymentStatusNotice} from './PaymentStatusNotice';
import {RelatedRows} from './RelatedRows';
import {TransactionFacts} from './TransactionFacts';

export function TransactionDetail({row}: {row: LedgerRow}): ReactElement {
  const {t} = useTranslation(['wallet', 'common']);
  const navigation = useAppNavigation();
  const {title, icon, tone, amountText} = useRowPresenter()(row);
  const {refType, refId} = row;
  const tripReference =
    refType === 'ride' || refType === 'delivery' ? {kind: refType, tripId: refId} : null;
  const trip = useDocument(tripReference && tripPaths.trip(tripReference)).data;
  const isPayee =
    row.kind === 'payout' || (row.kind === 'correction' && row.availableChange < row.debtChange);
  return (
    <>
      <Column align="center" gap="sm" aria-live="polite" style={styles.summary}>
        <IconTile name={icon} tone={tone} size={60} />
        <Column align="center">
          <AppText adjustsFontSizeToFit numberOfLines={1} variant="amount">
            {amountText}
          </AppText>
          <AppText>{title}</AppText>
        </Column>
        <Badge
          tone={STATUS_TONES[row.status]}
          label={t(
            row.status === 'success' ? `detail.outcome.${row.kind}` : `status.${row.status}`,
          )}
        />
      </Column>
      <PaymentStatusNotice row={row} />
      <RelatedRows row={row} payeeName={trip?.driver?.name} />
      <TransactionFacts row={row} trip={trip} />
      {tripReference && (
        <Button
          isCompact
          variant="secondary"
          icon="map-marker-path"
          label={t('detail.viewTrip')}
          onPress={() => navigation.navigate(isPayee ? 'TripReceipt' : 'Trip', tripReference)}
        />
      )}
      {refType === 'seat' && !isPayee && (
        <Button
          isCompact
          variant="secondary"
          icon="ticket-outline"
          label={t('detail.viewTicket')}
          onPress={() => navigation.navigate('Ticket', {bookingId: refId})}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="flag-outline"
        label={t('common:reportProblem')}
        onPress={() => navigation.navigate('ReportProblem', {refType, refId})}
      />
    </>
  );
}

const styles = StyleSheet.create({summary: {paddingVertical: space.sm}});
