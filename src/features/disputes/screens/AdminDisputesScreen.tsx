import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dispute} from '@domain/documents/dispute';
import {queryDecidedDisputes, queryOpenDisputes} from '@domain/queries/disputes';
import {
  Badge,
  Card,
  Column,
  ErrorNotice,
  PagedList,
  Screen,
  SegmentedChoice,
} from '@/shared/design-system';
import {useQuery, useServerData} from '@/shared/firebase';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {SubjectRow} from '../components/SubjectRow';
import {useCaseFormatters} from '../hooks/useCaseFormatters';

const STATUSES: Dispute['status'][] = ['open', 'decided'];
const SAFETY_REFRESH_MS = 60_000;

function DisputeBadge({dispute, isSafety}: {dispute: Dispute; isSafety: boolean}): ReactElement {
  const {t} = useTranslation('disputes');
  const decision = dispute.decisions.at(-1);
  if (dispute.status === 'decided' && decision) {
    return <Badge tone="green" label={t(`decision.outcome.${decision.outcome}`)} />;
  }
  if (isSafety) {
    return <Badge tone="red" icon="shield-alert-outline" label={t('reason.safety')} />;
  }
  return (
    <Badge tone="yellow" label={t(decision ? 'admin.reopened' : `admin.cause.${dispute.cause}`)} />
  );
}

function DisputeItem({dispute, isSafety}: {dispute: Dispute; isSafety: boolean}): ReactElement {
  const navigation = useAppNavigation();
  const {campusId, id: disputeId} = dispute;
  const {formatDayAndTime} = useCaseFormatters(campusId);
  return (
    <Card isList>
      <SubjectRow
        subject={dispute}
        note={formatDayAndTime(dispute.createdAt)}
        trailing={<DisputeBadge dispute={dispute} isSafety={isSafety} />}
        onPress={() => navigation.navigate('AdminDispute', {campusId, disputeId})}
      />
    </Card>
  );
}

export function AdminDisputesScreen({route}: ScreenProps<'AdminDisputes'>): ReactElement {
  const {t} = useTranslation('disputes');
  const {campusId} = route.params;
  const [status, setStatus] = useState<Dispute['status']>('open');
  const isOpen = status === 'open';
  const disputes = useQuery(isOpen ? queryOpenDisputes(campusId) : queryDecidedDisputes(campusId));
  const safety = useServerData('listSafetyDisputes', isOpen ? {campusId} : null, SAFETY_REFRESH_MS);
  const isSafety = ({id}: Dispute): boolean => safety.data?.disputeIds.includes(id) ?? false;
  const sortedDisputes = disputes.data && [
    ...disputes.data.filter(isSafety),
    ...disputes.data.filter(dispute => !isSafety(dispute)),
  ];
  const header = (
    <Column gap="md">
      <SegmentedChoice
        label={t('admin.filter')}
        choices={STATUSES.map(value => ({value, label: t(`admin.filters.${value}`)}))}
        value={status}
        onChange={setStatus}
      />
      {disputes.data && <ErrorNotice error={safety.error} />}
    </Column>
  );
  return (
    <Screen isFixed title={t('admin.title')}>
      <PagedList
        resource={{...disputes, data: sortedDisputes}}
        header={header}
        empty={{
          icon: 'scale-balance',
          title: t(`admin.emptyTitle.${status}`),
          body: t(`admin.emptyBody.${status}`),
        }}
        renderItem={dispute => <DisputeItem dispute={dispute} isSafety={isSafety(dispute)} />}
      />
    </Screen>
  );
}
