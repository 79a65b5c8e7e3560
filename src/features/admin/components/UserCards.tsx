import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {ledgerPaths} from '@domain/documents/ledger';
import {getAverageRating, type RatingSummary, type UserAccount} from '@domain/documents/user';
import {queryUserAuditHistory} from '@domain/queries/admin';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  InlineNotice,
  Row,
  SectionTitle,
} from '@/shared/design-system';
import {useDocument, useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {AuditRow} from './AuditRow';
import {IdReview} from './IdReview';
import {StatusBadge} from './StatusBadge';

interface UserCardProps {
  user: UserAccount;
  campus: Campus;
}

function RatingRow({label, rating}: {label: string; rating: RatingSummary}): ReactElement | null {
  const {t} = useTranslation('admin');
  const average = getAverageRating(rating)?.toFixed(1);
  return average === undefined ? null : (
    <DetailRow label={label} value={t('user.rating', {average, count: rating.count})} />
  );
}

export function UserSummaryCard({user, campus}: UserCardProps): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {formatAmount, formatDate} = useFormatters(campus);
  const {data: wallet} = useDocument(ledgerPaths.wallet(user.id));
  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={user.name} size={60} />
        <Column fill>
          <AppText variant="cardTitle">{user.name}</AppText>
          <AppText variant="caption">
            {t('user.joined', {
              role: t(`common:role.${user.role}`),
              date: formatDate(user.createdAt),
            })}
          </AppText>
        </Column>
      </Row>
      {user.suspensionReason !== null && (
        <InlineNotice
          tone="red"
          title={t(user.isSuspended ? 'user.accountSuspended' : 'user.drivingSuspended')}
          text={user.suspensionReason}
        />
      )}
      <Divider />
      <DetailRow label={t('user.balance')} value={wallet ? formatAmount(wallet.available) : '…'} />
      {!!wallet?.held && <DetailRow label={t('user.held')} value={formatAmount(wallet.held)} />}
      {!!wallet?.debt && (
        <DetailRow label={t('user.debt')} value={formatAmount(wallet.debt)} valueColor="red" />
      )}
      <RatingRow label={t('user.riderRating')} rating={user.riderRating} />
      <RatingRow label={t('user.driverRating')} rating={user.driverRating} />
    </Card>
  );
}

export function UserIdCard({user, campus}: UserCardProps): ReactElement {
  const {t} = useTranslation('admin');
  const {formatDayAndTime} = useFormatters(campus);
  return (
    <Card gap="md">
      <SectionTitle title={t('user.id')} action={<StatusBadge status={user.idStatus} />} />
      {user.idNumber === null || user.idSubmittedAt === null ? (
        <AppText variant="caption">{t('user.guestWithoutId')}</AppText>
      ) : (
        <>
          <DetailRow
            label={t(user.role === 'staff' ? 'user.staffId' : 'user.matricNumber')}
            value={user.idNumber}
          />
          <DetailRow label={t('user.submitted')} value={formatDayAndTime(user.idSubmittedAt)} />
        </>
      )}
      {user.idRejectionReason !== null && (
        <InlineNotice title={t('user.rejectionReason')} text={user.idRejectionReason} />
      )}
      <IdReview user={user} />
    </Card>
  );
}

/** Renders nothing for a user on whom no admin has acted. */
export function UserHistory({user, campus}: UserCardProps): ReactElement | null {
  const {t} = useTranslation('admin');
  const {data: entries, hasMore, loadMore} = useQuery(queryUserAuditHistory(campus.id, user.id));
  return entries?.length ? (
    <>
      <SectionTitle title={t('user.history')} />
      <Card isList>
        {entries.map(entry => (
          <AuditRow key={entry.id} isSubjectHidden entry={entry} campus={campus} />
        ))}
        {hasMore && <Button variant="text" label={t('user.moreHistory')} onPress={loadMore} />}
      </Card>
    </>
  ) : null;
}
