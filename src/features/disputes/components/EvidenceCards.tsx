import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DisputeDetails, DisputeSubject} from '@domain/callables/disputes';
import {getDisputedAmount} from '@domain/disputeRules';
import type {Dispute} from '@domain/documents/dispute';
import {formatMoney} from '@domain/money';
import {ImageThumbnail} from '@/features/images';
import {
  AppText,
  Avatar,
  Card,
  Column,
  DetailRow,
  Icon,
  Row,
  SectionTitle,
} from '@/shared/design-system';
import {useCaseFormatters} from '../hooks/useCaseFormatters';

export function PeopleCard({details: {subject, names}}: {details: DisputeDetails}): ReactElement {
  const {t} = useTranslation('disputes');

  function getRole(userId: string): 'payer' | 'driver' | 'formerDriver' {
    if (userId === subject.payerId) {
      return 'payer';
    }
    return userId === subject.driverId ? 'driver' : 'formerDriver';
  }

  return (
    <Card gap="md">
      <SectionTitle title={t('admin.people')} />
      {Object.entries(names).map(([userId, name]) => (
        <Row key={userId} gap="md">
          <Avatar name={name} size={40} />
          <Column fill>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText variant="caption">{t(`admin.role.${getRole(userId)}`)}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function MoneyCard({details: {subject, hold}}: {details: DisputeDetails}): ReactElement {
  const {t} = useTranslation('disputes');
  const {payment, currency} = subject;
  const disputedAmount = getDisputedAmount(hold);
  return (
    <Card gap="sm">
      <SectionTitle title={t('admin.money.title')} />
      <DetailRow
        label={t(payment ? 'admin.money.amount' : `admin.money.${subject.paymentMethod}Fare`)}
        value={formatMoney(subject.amount, currency)}
      />
      {hold && hold.amount > disputedAmount && (
        <DetailRow
          label={t('admin.money.refunded')}
          value={formatMoney(hold.amount - disputedAmount, currency)}
        />
      )}
      {hold && (
        <DetailRow
          isTotal
          label={t(hold.state === 'open' ? 'admin.money.held' : 'admin.money.withDriver')}
          value={formatMoney(disputedAmount, currency)}
        />
      )}
      {payment && (
        <DetailRow
          label={t('admin.money.status')}
          value={t(`admin.money.statuses.${payment.status}`)}
        />
      )}
      {!!payment?.gatewayRef && (
        <DetailRow label={t('admin.money.reference')} value={payment.gatewayRef} />
      )}
    </Card>
  );
}

export function TimelineCard(props: {dispute: Dispute; subject: DisputeSubject}): ReactElement {
  const {dispute, subject} = props;
  const {t} = useTranslation('disputes');
  const {formatDayAndTime} = useCaseFormatters(dispute.campusId);
  const events = [
    ...subject.milestones.map(({name, reachedAt}) => ({
      label: t(`admin.milestone.${name}`),
      time: reachedAt,
      isCaseEvent: false,
    })),
    {label: t(`cause.${dispute.cause}`), time: dispute.createdAt, isCaseEvent: true},
  ].sort((first, second) => first.time - second.time);
  return (
    <Card gap="md">
      <SectionTitle title={t('admin.timeline')} />
      {events.map(({label, time, isCaseEvent}) => (
        <Row key={label} gap="md" align="flex-start">
          <Icon
            name={isCaseEvent ? 'flag' : 'circle-medium'}
            size={20}
            color={isCaseEvent ? 'orange' : 'green'}
          />
          <Column fill>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption">{formatDayAndTime(time)}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function PhotosCard({photos}: Pick<DisputeSubject, 'photos'>): ReactElement {
  const {t} = useTranslation('disputes');
  return (
    <Card gap="md">
      <SectionTitle title={t('admin.photos')} />
      <Row wrap gap="md" align="flex-start">
        {photos.map(({name, imageId}) => (
          <Column key={name} gap="xs">
            <ImageThumbnail imageId={imageId} label={t(`admin.photo.${name}`)} size={88} />
            <AppText variant="caption">{t(`admin.photo.${name}`)}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
