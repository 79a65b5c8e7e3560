import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IntercityOffer} from '@domain/documents/seats';
import {useAccount} from '@/shared/account';
import {CardsSkeleton, Column, PagedList, Screen, SectionTitle} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {DayFilter} from '../components/DayFilter';
import {OfferCard} from '../components/OfferCard';
import {OfferSeatsButton} from '../components/OfferSeatsButton';
import {RouteFilter} from '../components/RouteFilter';
import {UpcomingTickets} from '../components/TicketLinks';
import {useOfferSearch} from '../hooks/useOfferSearch';

export function IntercityListScreen({navigation}: ScreenProps<'IntercityList'>): ReactElement {
  const {t} = useTranslation('seats');
  const {user} = useAccount();
  const {formatDay} = useFormatters();
  const search = useOfferSearch();
  const {offers, filter} = search;
  const count = offers.data?.length ?? 0;
  const countText = offers.hasMore ? t('intercity.manyRides') : t('intercity.rideCount', {count});

  function openOffer({id: departureId, driverId}: IntercityOffer): void {
    navigation.navigate(driverId === user.id ? 'Departure' : 'BookOffer', {departureId});
  }

  const header = (
    <Column gap="sm">
      <UpcomingTickets kind="intercity" />
      <RouteFilter search={search} />
      <DayFilter search={search} />
      {count > 0 && (
        <SectionTitle
          title={
            filter.dayStartAt === null
              ? countText
              : `${countText} · ${formatDay(filter.dayStartAt)}`
          }
        />
      )}
    </Column>
  );
  const showAnyDay = {
    label: t('intercity.showAnyDay'),
    onPress: () => search.changeFilter({dayStartAt: null}),
  };
  return (
    <Screen isFixed title={t('intercity.title')} headerAction={<OfferSeatsButton />}>
      <PagedList
        resource={offers}
        header={header}
        skeleton={<CardsSkeleton heights={[220, 220]} />}
        empty={{
          icon: 'van-passenger',
          tone: 'blue',
          title: t('intercity.emptyTitle'),
          body: t('intercity.emptyBody'),
          action: filter.dayStartAt === null ? undefined : showAnyDay,
        }}
        renderItem={offer => <OfferCard offer={offer} onPress={() => openOffer(offer)} />}
      />
    </Screen>
  );
}
