import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Hold} from '@domain/documents/ledger';
import {queryOpenHolds} from '@domain/queries/payments';
import {useAccount} from '@/shared/account';
import {REFERENCE_TILES} from '@/shared/components';
import {Badge, Card, InlineNotice, ListRow, PagedList, Screen} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';

export function OpenHoldsScreen({navigation}: ScreenProps<'OpenHolds'>): ReactElement {
  const {t} = useTranslation('wallet');
  const {formatAmount, formatDayAndTime} = useFormatters();
  const holds = useQuery(queryOpenHolds(useAccount().user.id), {isCached: true});

  function openBooking({refType, refId}: Hold): void {
    if (refType === 'seat') {
      navigation.navigate('Ticket', {bookingId: refId});
    } else {
      navigation.navigate('Trip', {kind: refType, tripId: refId});
    }
  }

  return (
    <Screen isFixed title={t('holds.title')}>
      <PagedList
        resource={holds}
        header={
          holds.data?.length ? (
            <InlineNotice tone="yellow" icon="lock-outline" text={t('holds.explanation')} />
          ) : undefined
        }
        empty={{
          icon: 'lock-open-variant-outline',
          title: t('holds.emptyTitle'),
          body: t('holds.emptyBody'),
        }}
        renderItem={hold => (
          <Card isList>
            <ListRow
              {...REFERENCE_TILES[hold.refType]}
              title={hold.description}
              subtitle={formatDayAndTime(hold.createdAt)}
              value={formatAmount(hold.amount)}
              trailing={
                hold.isFrozen ? (
                  <Badge tone="yellow" label={t('holds.inReview')} />
                ) : (
                  t(hold.refType === 'seat' ? 'detail.viewTicket' : 'detail.viewTrip')
                )
              }
              onPress={() => openBooking(hold)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
