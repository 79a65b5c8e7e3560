import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AuditEntry} from '@domain/documents/audit';
import {queryAuditEntries} from '@domain/queries/admin';
import {ChipGroup, PagedList, Screen} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {AuditRow} from '../components/AuditRow';
import {withCampus, type CampusScreenProps} from './withCampus';

const FILTERS = ['all', 'user', 'campus', 'dispute', 'money', 'event', 'role'] as const;

function AuditLog({campus}: CampusScreenProps<'AdminAuditLog'>): ReactElement {
  const {t} = useTranslation('admin');
  const [filter, setFilter] = useState<AuditEntry['category'] | 'all'>('all');
  const entries = useQuery(queryAuditEntries(campus.id, filter === 'all' ? undefined : filter));
  return (
    <Screen isFixed isPlain title={t('titles.AdminAuditLog')} subtitle={campus.name}>
      <PagedList
        resource={entries}
        separator="divider"
        header={
          <ChipGroup
            label={t('audit.filter')}
            choices={FILTERS.map(value => ({value, label: t(`audit.filters.${value}`)}))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={{icon: 'history', tone: 'blue', title: t('audit.empty'), body: t('audit.emptyBody')}}
        renderItem={entry => <AuditRow entry={entry} campus={campus} />}
      />
    </Screen>
  );
}

export const AuditLogScreen = withCampus(AuditLog);
