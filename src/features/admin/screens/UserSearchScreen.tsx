import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserAccount} from '@domain/documents/user';
import {Badge, ChipGroup, Column, PagedList, Screen} from '@/shared/design-system';
import type {ScreenProps} from '@/shared/navigation';
import {ListSearchField} from '../components/ListSearchField';
import {StatusBadge} from '../components/StatusBadge';
import {UserRow} from '../components/UserRow';
import {useUserSearch, type UserFilter} from '../hooks/useUserSearch';

const FILTERS: UserFilter[] = ['all', 'drivers', 'suspended'];

export function UserSearchScreen({route}: ScreenProps<'AdminUsers'>): ReactElement {
  const {t} = useTranslation('admin');
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<UserFilter>('all');
  const users = useUserSearch(route.params.campusId, text, filter);
  const isSearching = text.trim() !== '';

  function renderBadge(user: UserAccount): ReactElement | undefined {
    if (user.isSuspended || user.driverStatus === 'suspended') {
      return <StatusBadge status="suspended" />;
    }
    if (user.idStatus === 'pending' || user.driverStatus === 'pending') {
      return <StatusBadge status="pending" />;
    }
    return user.driverStatus === 'approved' ? (
      <Badge tone="green" icon="steering" label={t('users.driver')} />
    ) : undefined;
  }

  const header = (
    <Column gap="sm">
      <ListSearchField label={t('users.search')} value={text} onChangeText={setText} />
      {!isSearching && (
        <ChipGroup
          label={t('users.filter')}
          choices={FILTERS.map(value => ({value, label: t(`users.filters.${value}`)}))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </Column>
  );
  const emptyKey = isSearching ? 'search' : filter;
  return (
    <Screen isFixed isPlain title={t('titles.AdminUsers')}>
      <PagedList
        resource={users}
        header={header}
        separator="divider"
        empty={{
          icon: 'account-search-outline',
          tone: 'blue',
          title: t(`users.empty.${emptyKey}`),
          body: t(`users.emptyBody.${emptyKey}`),
        }}
        renderItem={user => <UserRow user={user} trailing={renderBadge(user)} />}
      />
    </Screen>
  );
}
