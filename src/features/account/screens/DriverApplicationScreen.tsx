import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {userPaths} from '@domain/documents/user';
import {hasIdForApplication} from '@domain/driverApplication';
import {useAccount} from '@/shared/account';
import {PendingScreen} from '@/shared/components';
import {EmptyState, Screen} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {ApplicationForm} from '../components/ApplicationForm';
import {ApplicationStatus} from '../components/ApplicationStatus';

/** Explains why a guest, a suspended user or a user with a rejected ID cannot apply. */
function IneligibleState(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const {isSuspended, idStatus} = useAccount().user;
  if (isSuspended) {
    return (
      <EmptyState
        icon="steering-off"
        tone="red"
        title={t('suspended.title')}
        body={t('suspended.body')}
      />
    );
  }
  return (
    <EmptyState
      icon="card-account-details-outline"
      tone="blue"
      title={t(idStatus === 'rejected' ? 'application.idRejectedTitle' : 'application.idTitle')}
      body={t('application.idBody')}
      action={{label: t('application.idAction'), onPress: () => navigation.navigate('CampusId')}}
    />
  );
}

export function DriverApplicationScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {user} = useAccount();
  const {driverStatus} = user;
  const [isEditing, setIsEditing] = useState(false);
  const resource = useDocument(userPaths.vehicle(user.id), {isCached: true});
  const vehicle = driverStatus === 'none' ? null : resource.data;
  const isUndecided = driverStatus !== 'approved' && driverStatus !== 'suspended';
  const isFormShown = isUndecided && (driverStatus !== 'pending' || isEditing);

  if (isUndecided && (user.isSuspended || !hasIdForApplication(user))) {
    return (
      <Screen title={t('application.title')}>
        <IneligibleState />
      </Screen>
    );
  }
  if (isFormShown && vehicle !== undefined) {
    return <ApplicationForm previous={vehicle} onSent={() => setIsEditing(false)} />;
  }
  if (vehicle) {
    return <ApplicationStatus vehicle={vehicle} onEdit={() => setIsEditing(true)} />;
  }
  return (
    <PendingScreen title={t('application.title')} resource={resource} cardHeights={[240, 200]} />
  );
}
