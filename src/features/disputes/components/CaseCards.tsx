import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dispute, ProblemReport} from '@domain/documents/dispute';
import {formatMoney} from '@domain/money';
import {ImageThumbnail} from '@/features/images';
import {AppText, Card, Column, DetailRow, Divider, SectionTitle} from '@/shared/design-system';
import {useCaseFormatters} from '../hooks/useCaseFormatters';

/** `author` is shown to admins; a reporter sees only their own reports. */
export function ReportCard(props: {report: ProblemReport; author?: string}): ReactElement {
  const {report, author} = props;
  const {t} = useTranslation('disputes');
  const time = useCaseFormatters(report.campusId).formatDayAndTime(report.createdAt);
  return (
    <Card gap="sm">
      <Column>
        <AppText variant="rowTitle" color={report.reason === 'safety' ? 'red' : 'heading'}>
          {t(`reason.${report.reason}`)}
        </AppText>
        <AppText variant="caption">{author === undefined ? time : `${author} · ${time}`}</AppText>
      </Column>
      <AppText>{report.text || t('admin.erasedText')}</AppText>
      {report.imageId !== null && (
        <ImageThumbnail imageId={report.imageId} label={t('case.reportPhoto')} size={88} />
      )}
    </Card>
  );
}

/** Newest first. */
export function DecisionCards({dispute}: {dispute: Dispute}): ReactElement[] {
  const {t} = useTranslation('disputes');
  const {formatDayAndTime} = useCaseFormatters(dispute.campusId);
  const {currency, status} = dispute;
  return [...dispute.decisions].reverse().map((decision, index) => (
    <Card key={decision.id} gap="sm">
      <Column>
        <SectionTitle
          title={t(
            index === 0 && status === 'decided' ? 'decision.title' : 'decision.earlierTitle',
          )}
        />
        <AppText variant="caption">{formatDayAndTime(decision.decidedAt)}</AppText>
      </Column>
      <AppText>{decision.reason}</AppText>
      {decision.outcome !== 'close' && (
        <>
          <Divider />
          <DetailRow
            label={t('decision.toPayer')}
            value={formatMoney(decision.refundedAmount, currency)}
          />
          <DetailRow
            label={t('decision.toDriver')}
            value={formatMoney(decision.driverAmount, currency)}
          />
        </>
      )}
    </Card>
  ));
}
