import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryActiveDepartures, queryEndedDepartures} from '@domain/queries/seats';
import {useAccount} from '@/shared/account';
import {CardsSkeleton, PagedList, Screen, SegmentedChoice} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {DepartureStateBadge} from '../components/DepartureBadges';
import {DepartureCard} from '../components/DepartureCard';
import {OfferSeatsButton} from '../components/OfferSeatsButton';
import {SeatOccupancy} from '../components/SeatOccupancy';

export function DriverDeparturesScreen({
  navigation,
}: ScreenProps<'DriverDepartures'>): ReactElement {
  const {t} = useTranslation('seats');
  const {user} = useAccount();
  const [isPast, setIsPast] = useState(false);
  const departures = useQuery(
    isPast ? queryEndedDepartures(user.id) : queryActiveDepartures(user.id),
    {isCached: true},
  );
  const header = (
    <SegmentedChoice
      label={t('driver.filter')}
      choices={[
        {value: false, label: t('driver.upcoming')},
        {value: true, label: t('driver.past')},
      ]}
      value={isPast}
      onChange={setIsPast}
    />
  );
  return (
    <Screen isFixed title={t('driver.listTitle')} headerAction={<OfferSeatsButton />}>
      <PagedList
        resource={departures}
        header={header}
        skeleton={<CardsSkeleton heights={[210, 210]} />}
        empty={{
          icon: 'van-passenger',
          tone: 'blue',
          title: t(isPast ? 'driver.emptyPastTitle' : 'driver.emptyTitle'),
          body: t(isPast ? 'driver.emptyPastBody' : 'driver.emptyBody'),
        }}
        renderItem={departure => (
          <DepartureCard
            departure={departure}
            badge={<DepartureStateBadge departure={departure} />}
            onPress={() => navigation.navigate('Departure', {departureId: departure.id})}>
            <SeatOccupancy departure={departure} />
          </DepartureCard>
        )}
      />
    </Screen>
  );
}
