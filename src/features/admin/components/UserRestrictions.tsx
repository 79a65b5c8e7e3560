import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SuspensionScope} from '@domain/callables/admin';
import type {UserAccount} from '@domain/documents/user';
import {Card, ConfirmDialog, ListRow, type IconName} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {ReasonDialog} from './ReasonDialog';

interface RestrictionRowProps {
  restriction: SuspensionScope | 'verification';
  name: string;
  /** False hides the row but not its dialog, which may still have an error to show. */
  isAvailable: boolean;
  onConfirm(reason: string): Promise<unknown>;
}

const RESTRICTION_ICONS: Record<RestrictionRowProps['restriction'], IconName> = {
  account: 'account-cancel-outline',
  driving: 'steering-off',
  verification: 'card-remove-outline',
};

function RestrictionRow(props: RestrictionRowProps): ReactElement {
  const {restriction, name, isAvailable, onConfirm} = props;
  const {t} = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isAvailable && (
        <ListRow
          icon={RESTRICTION_ICONS[restriction]}
          tone="red"
          title={t(`restrict.${restriction}.action`)}
          subtitle={t(`restrict.${restriction}.summary`)}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ReasonDialog
        isOpen={isOpen}
        title={t(`restrict.${restriction}.title`, {name})}
        body={t(`restrict.${restriction}.body`)}
        confirmLabel={t(`restrict.${restriction}.confirm`)}
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function SuspensionRow(props: {user: UserAccount; scope: SuspensionScope}): ReactElement {
  const {user, scope} = props;
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const request = {campusId: user.campusId, userId: user.id, scope};
  const reinstate = useAction(() => server.call('reinstateUser', request));
  const isSuspended = scope === 'account' ? user.isSuspended : user.driverStatus === 'suspended';
  return (
    <>
      {isSuspended && (
        <ListRow
          icon="account-check-outline"
          tone="green"
          title={t(`reinstate.${scope}`)}
          onPress={() => setIsOpen(true)}
        />
      )}
      <RestrictionRow
        restriction={scope}
        isAvailable={!isSuspended}
        name={user.name}
        onConfirm={reason => server.call('suspendUser', {...request, reason})}
      />
      <ConfirmDialog
        isOpen={isOpen}
        title={t('reinstate.title', {name: user.name})}
        body={t('reinstate.body')}
        confirmLabel={t('reinstate.confirm')}
        onConfirm={reinstate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function UserRestrictions({user}: {user: UserAccount}): ReactElement {
  const {id: userId, campusId, driverStatus} = user;
  const {server} = useServices();
  return (
    <Card isList>
      {(driverStatus === 'approved' || driverStatus === 'suspended') && (
        <SuspensionRow user={user} scope="driving" />
      )}
      <SuspensionRow user={user} scope="account" />
      <RestrictionRow
        isAvailable={user.idStatus === 'verified'}
        restriction="verification"
        name={user.name}
        onConfirm={reason => server.call('revokeIdVerification', {campusId, userId, reason})}
      />
    </Card>
  );
}
