import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BOOKING_TYPES, type BookingType} from '@domain/documents/booking';
import {queryActivity} from '@domain/queries/trips';
import {useAccount} from '@/shared/account';
import {REFERENCE_TILES} from '@/shared/components';
import {CardsSkeleton, ChipGroup, PagedList, Screen} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {ActivityRow} from '../components/ActivityRow';

export function ActivityTab(): ReactElement {
  const {t} = useTranslation(['activity', 'common']);
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const [filter, setFilter] = useState<BookingType | undefined>();
  const entries = useQuery(queryActivity(user.id, filter), {isCached: true});
  const kind = filter ?? 'ride';
  return (
    <Screen isRoot isFixed title={t('common:tabs.Activity')}>
      <PagedList
        resource={entries}
        renderItem={entry => <ActivityRow entry={entry} />}
        skeleton={<CardsSkeleton heights={[72, 72, 72, 72]} />}
        header={
          <ChipGroup
            label={t('filterLabel')}
            choices={[undefined, ...BOOKING_TYPES].map(value => ({
              value,
              label: t(`filter.${value ?? 'all'}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={{
          ...REFERENCE_TILES[kind],
          title: t(`empty.${kind}.title`),
          body: t(`empty.${kind}.body`),
          action: {
            label: t(`empty.${kind}.action`),
            onPress: () =>
              kind === 'seat'
                ? navigation.navigate('IntercityList')
                : navigation.navigate('ChooseRoute', {kind}),
          },
        }}
      />
    </Screen>
  );
}
