import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReviewDecision} from '@domain/callables/admin';
import type {UserAccount} from '@domain/documents/user';
import {useAccount} from '@/shared/account';
import {AppText, Button, Column, ConfirmDialog, Row} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {ReasonDialog} from './ReasonDialog';

interface ReviewActionsProps {
  subject: 'id' | 'driver';
  user: UserAccount;
  /** Disables approval and says why. */
  approvalBlocker?: string;
  sendDecision(decision: ReviewDecision): Promise<unknown>;
}

const SUGGESTION_KEYS = ['suggestion1', 'suggestion2', 'suggestion3'] as const;

/** Key it by the submission, so that a resubmission closes a dialog about the earlier one. */
export function ReviewActions(props: ReviewActionsProps): ReactElement {
  const {subject, user, approvalBlocker, sendDecision} = props;
  const {t} = useTranslation('admin');
  const [openDialog, setOpenDialog] = useState<ReviewDecision['outcome'] | null>(null);
  const approve = useAction(() => sendDecision({outcome: 'approve'}));
  const names = {name: user.name, idNumber: user.idNumber};
  if (useAccount().user.id === user.id) {
    return <AppText variant="caption">{t('review.ownAccount')}</AppText>;
  }
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <Button
          isCompact
          flex={2}
          variant="secondaryDanger"
          label={t('review.reject')}
          accessibilityLabel={t(`review.${subject}.rejectTitle`, names)}
          onPress={() => setOpenDialog('reject')}
        />
        <Button
          isCompact
          flex={3}
          label={t(`review.${subject}.approve`)}
          accessibilityLabel={`${t(`review.${subject}.approve`)}: ${user.name}`}
          isDisabled={approvalBlocker !== undefined}
          onPress={() => setOpenDialog('approve')}
        />
      </Row>
      {approvalBlocker !== undefined && <AppText variant="caption">{approvalBlocker}</AppText>}
      <ConfirmDialog
        isOpen={openDialog === 'approve'}
        title={t(`review.${subject}.approveTitle`, names)}
        body={t(`review.${subject}.approveBody`, names)}
        confirmLabel={t(`review.${subject}.approveConfirm`)}
        onConfirm={approve}
        onClose={() => setOpenDialog(null)}
      />
      <ReasonDialog
        isOpen={openDialog === 'reject'}
        title={t(`review.${subject}.rejectTitle`, names)}
        body={t(`review.${subject}.rejectBody`)}
        confirmLabel={t('review.rejectConfirm')}
        suggestions={SUGGESTION_KEYS.map(key => t(`review.${subject}.${key}`))}
        onConfirm={reason => sendDecision({outcome: 'reject', reason})}
        onClose={() => setOpenDialog(null)}
      />
    </Column>
  );
}
