import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_REPORTS_PER_USER} from '@domain/disputeRules';
import {disputePaths, type Dispute} from '@domain/documents/dispute';
import {queryReportsOfUser} from '@domain/queries/disputes';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Button,
  Card,
  CardsSkeleton,
  Column,
  ErrorNotice,
  IconTile,
  InlineNotice,
  ResourceView,
  Screen,
  SectionTitle,
  space,
} from '@/shared/design-system';
import {useDocument, useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {DecisionCards, ReportCard} from '../components/CaseCards';
import {CaseStatusBadge, SubjectRow} from '../components/SubjectRow';

/** The state of the case, from the signed-in party's side. */
function useCaseHeadline({status, decisions, payerId, driverId}: Dispute): string {
  const {t} = useTranslation('disputes');
  const userId = useAccount().user.id;
  const {formatAmount} = useFormatters();
  const decision = decisions.at(-1);
  if (status === 'open' || decision === undefined) {
    return t('case.openTitle');
  }
  const {outcome, refundedAmount, driverAmount} = decision;
  if (outcome !== 'close' && userId === payerId) {
    const amount = formatAmount(refundedAmount);
    return refundedAmount > 0 ? t('case.refunded', {amount}) : t('case.noRefund');
  }
  if (outcome !== 'close' && userId === driverId) {
    const amount = formatAmount(driverAmount);
    return driverAmount > 0 ? t('case.driverKeeps', {amount}) : t('case.driverRefunded');
  }
  return t('case.closed');
}

function CaseSummary({dispute}: {dispute: Dispute}): ReactElement {
  const {t} = useTranslation('disputes');
  const {formatDayAndTime} = useFormatters();
  const headline = useCaseHeadline(dispute);
  const isOpen = dispute.status === 'open';
  return (
    <>
      <Column aria-live="polite" align="center" gap="sm" style={styles.headline}>
        <IconTile
          name={isOpen ? 'clock-outline' : 'scale-balance'}
          tone={isOpen ? 'yellow' : 'green'}
          size={60}
        />
        <AppText role="heading" variant="headline" align="center">
          {headline}
        </AppText>
        {isOpen && <AppText align="center">{t('case.openBody')}</AppText>}
        <CaseStatusBadge status={dispute.status} />
      </Column>
      <Card isList>
        <SubjectRow subject={dispute} note={formatDayAndTime(dispute.createdAt)} />
      </Card>
      {dispute.cause !== 'report' && <InlineNotice text={t(`cause.${dispute.cause}`)} />}
      <DecisionCards dispute={dispute} />
    </>
  );
}

export function DisputeScreen({route, navigation}: ScreenProps<'Dispute'>): ReactElement {
  const {t} = useTranslation('disputes');
  const {disputeId} = route.params;
  const userId = useAccount().user.id;
  const resource = useDocument(disputePaths.dispute(disputeId), {isCached: true});
  const reportsResource = useQuery(queryReportsOfUser(userId, disputeId), {isCached: true});
  const dispute = resource.data;
  const reports = reportsResource.data ?? [];

  const isCurrentParty = userId === dispute?.payerId || userId === dispute?.driverId;
  const openCaseLabel = t(reports.length > 0 ? 'case.addReport' : 'case.giveYourSide');
  const footer = dispute && isCurrentParty && reports.length < MAX_REPORTS_PER_USER && (
    <Button
      variant="secondary"
      icon="flag-outline"
      label={dispute.status === 'open' ? openCaseLabel : t('case.reportAgain')}
      onPress={() =>
        navigation.push('ReportProblem', {refType: dispute.refType, refId: dispute.refId})
      }
    />
  );
  return (
    <Screen title={t('case.title')} footer={footer}>
      <ResourceView resource={resource} skeleton={<CardsSkeleton heights={[170, 70, 130]} />}>
        {data => (
          <>
            <CaseSummary dispute={data} />
            <ErrorNotice error={reportsResource.error} />
            {reports.length > 0 && <SectionTitle title={t('case.yourReports')} />}
            {reports.map(report => (
              <ReportCard key={report.id} report={report} />
            ))}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({headline: {paddingVertical: space.sm}});
