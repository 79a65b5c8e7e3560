import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {userPaths} from '@domain/documents/user';
import {useAccount} from '@/shared/account';
import {
  Card,
  CardsSkeleton,
  InlineNotice,
  ResourceView,
  Screen,
  SectionTitle,
} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {DriverReview} from '../components/DriverReview';
import {StatusBadge} from '../components/StatusBadge';
import {UserHistory, UserIdCard, UserSummaryCard} from '../components/UserCards';
import {UserRestrictions} from '../components/UserRestrictions';
import {withCampus, type CampusScreenProps} from './withCampus';

function UserDetail({campus, route}: CampusScreenProps<'AdminUser'>): ReactElement {
  const {t} = useTranslation('admin');
  const admin = useAccount().user;
  const account = useDocument(userPaths.user(route.params.userId));
  return (
    <Screen title={t('titles.AdminUser')} subtitle={campus.name}>
      <ResourceView resource={account} skeleton={<CardsSkeleton heights={[150, 130, 130]} />}>
        {user => (
          <>
            <UserSummaryCard user={user} campus={campus} />
            <UserIdCard user={user} campus={campus} />
            {user.driverStatus !== 'none' && (
              <Card gap="md">
                <SectionTitle
                  title={t('user.driving')}
                  action={<StatusBadge status={user.driverStatus} />}
                />
                <DriverReview user={user} campus={campus} />
              </Card>
            )}
            {user.id === admin.id ? (
              <InlineNotice text={t('user.ownAccount')} />
            ) : (
              <UserRestrictions user={user} />
            )}
            <UserHistory user={user} campus={campus} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}

export const UserDetailScreen = withCampus(UserDetail);
