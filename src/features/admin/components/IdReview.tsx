import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserAccount} from '@domain/documents/user';
import {queryIdNumberHolders} from '@domain/queries/admin';
import {InlineNotice} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {ReviewActions} from './ReviewActions';

const MAX_DUPLICATE_NOTICES = 3;

/** Flags the other accounts with this user's ID number, and decides a pending ID. */
export function IdReview({user}: {user: UserAccount}): ReactElement {
  const {id: userId, campusId, name, idNumberKey, idSubmittedAt} = user;
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const navigation = useAppNavigation();
  const holders = useQuery(idNumberKey ? queryIdNumberHolders(campusId, idNumberKey) : null);
  const duplicates = (holders.data ?? []).filter(
    holder => holder.id !== userId && holder.idStatus !== 'rejected',
  );
  const isVerifiedElsewhere = duplicates.some(holder => holder.idStatus === 'verified');
  return (
    <>
      {duplicates.slice(0, MAX_DUPLICATE_NOTICES).map(holder => {
        const isVerified = holder.idStatus === 'verified';
        return (
          <InlineNotice
            key={holder.id}
            tone={isVerified ? 'orange' : 'yellow'}
            icon="account-multiple-outline"
            title={t('review.duplicate')}
            text={t(isVerified ? 'review.duplicateVerified' : 'review.duplicatePending', {
              name: holder.name,
            })}
            action={{
              label: t('review.view'),
              onPress: () => navigation.push('AdminUser', {campusId, userId: holder.id}),
            }}
          />
        );
      })}
      {user.idStatus === 'pending' && idSubmittedAt !== null && (
        <ReviewActions
          key={`${idSubmittedAt}-${name}`}
          subject="id"
          user={user}
          approvalBlocker={isVerifiedElsewhere ? t('review.id.blocked') : undefined}
          sendDecision={decision =>
            server.call('reviewIdNumber', {
              campusId,
              userId,
              name,
              submittedAt: idSubmittedAt,
              decision,
            })
          }
        />
      )}
    </>
  );
}
