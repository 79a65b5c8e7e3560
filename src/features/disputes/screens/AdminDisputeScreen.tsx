import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DisputeDetails, DisputeTarget} from '@domain/callables/disputes';
import {disputePaths, type Dispute} from '@domain/documents/dispute';
import {hasErrorCode} from '@domain/errors';
import {PendingScreen} from '@/shared/components';
import {
  Card,
  CardsSkeleton,
  EmptyState,
  ListRow,
  ResourceView,
  Screen,
  SectionTitle,
} from '@/shared/design-system';
import {useDocument, useServerData} from '@/shared/firebase';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {DecisionCards, ReportCard} from '../components/CaseCards';
import {DecisionButton} from '../components/DecisionButton';
import {MoneyCard, PeopleCard, PhotosCard, TimelineCard} from '../components/EvidenceCards';
import {CaseStatusBadge, SubjectRow} from '../components/SubjectRow';

const SKELETON_HEIGHTS = [76, 130, 120, 200];

function CaseEvidence(props: {dispute: Dispute; details: DisputeDetails}): ReactElement {
  const {dispute, details} = props;
  const {t} = useTranslation('disputes');
  const navigation = useAppNavigation();
  const {subject, names, reports} = details;
  const {campusId, id: disputeId, payerId} = dispute;
  return (
    <>
      <Card isList>
        <SubjectRow subject={dispute} trailing={<CaseStatusBadge status={dispute.status} />} />
      </Card>
      <DecisionCards dispute={dispute} />
      {reports.length > 0 && <SectionTitle title={t('admin.reports')} />}
      {reports.map(report => (
        <ReportCard key={report.id} report={report} author={names[report.reporterId]} />
      ))}
      <MoneyCard details={details} />
      <PeopleCard details={details} />
      <TimelineCard dispute={dispute} subject={subject} />
      {subject.photos.length > 0 && <PhotosCard photos={subject.photos} />}
      {subject.payment === null && (
        <Card isList>
          <ListRow
            icon="message-text-outline"
            tone="blue"
            title={t('admin.chat.open')}
            subtitle={t('admin.chat.audited')}
            onPress={() =>
              navigation.navigate('AdminDisputeChat', {campusId, disputeId, payerId, names})
            }
          />
        </Card>
      )}
    </>
  );
}

function LoadedCase({dispute}: {dispute: Dispute}): ReactElement {
  const {t} = useTranslation(['disputes', 'errors']);
  const target: DisputeTarget = {campusId: dispute.campusId, disputeId: dispute.id};
  const details = useServerData('getDisputeDetails', target);
  // A failed reload must not unmount the decision form, which holds the admin's typed reason.
  const [lastDetails, setLastDetails] = useState(details.data);
  if (details.data && details.data !== lastDetails) {
    setLastDetails(details.data);
  }
  const footer = dispute.status === 'open' && lastDetails && (
    <DecisionButton target={target} details={lastDetails} onRefusal={details.retry} />
  );
  return (
    <Screen title={t('admin.caseTitle')} footer={footer}>
      {hasErrorCode(details.error, 'ownDispute') ? (
        <EmptyState
          icon="scale-balance"
          tone="neutral"
          title={t('admin.ownCaseTitle')}
          body={t('errors:ownDispute')}
        />
      ) : (
        <ResourceView resource={details} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}>
          {data => <CaseEvidence dispute={dispute} details={data} />}
        </ResourceView>
      )}
    </Screen>
  );
}

export function AdminDisputeScreen({route}: ScreenProps<'AdminDispute'>): ReactElement {
  const {t} = useTranslation('disputes');
  const resource = useDocument(disputePaths.dispute(route.params.disputeId));
  if (resource.data) {
    // A decision or a reopening changes the details, so the key loads them again.
    return <LoadedCase key={resource.data.status} dispute={resource.data} />;
  }
  return (
    <PendingScreen
      title={t('admin.caseTitle')}
      resource={resource}
      cardHeights={SKELETON_HEIGHTS}
    />
  );
}
