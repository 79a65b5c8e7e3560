import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import type {UserAccount} from '@domain/documents/user';
import {queryPendingDrivers, queryPendingIds} from '@domain/queries/admin';
import {
  Badge,
  Card,
  CardsSkeleton,
  Divider,
  PagedList,
  Screen,
  SegmentedChoice,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {DriverReview} from '../components/DriverReview';
import {IdReview} from '../components/IdReview';
import {UserRow} from '../components/UserRow';
import type {ReviewQueue} from '../routes';
import {withCampus, type CampusScreenProps} from './withCampus';

const QUEUES: ReviewQueue[] = ['ids', 'drivers'];
const CARD_STYLE = {paddingTop: 6};

function PendingIdCard({user, campus}: {user: UserAccount; campus: Campus}): ReactElement {
  const {t} = useTranslation('admin');
  const {formatDay} = useFormatters(campus);
  const trailing = user.hasRejectedId ? (
    <Badge tone="blue" label={t('queue.resubmitted')} />
  ) : (
    formatDay(user.idSubmittedAt ?? user.createdAt)
  );
  return (
    <Card gap="sm" style={CARD_STYLE}>
      <UserRow user={user} trailing={trailing} />
      <IdReview user={user} />
    </Card>
  );
}

function PendingDriverCard({user, campus}: {user: UserAccount; campus: Campus}): ReactElement {
  const {t} = useTranslation('admin');
  const idBadge = <Badge tone="yellow" label={t('queue.idNotVerified')} />;
  return (
    <Card gap="sm" style={CARD_STYLE}>
      <UserRow user={user} trailing={user.idStatus === 'verified' ? undefined : idBadge} />
      <Divider />
      <DriverReview user={user} campus={campus} />
    </Card>
  );
}

function VerificationQueue(props: CampusScreenProps<'AdminVerification'>): ReactElement {
  const {campus, navigation, route} = props;
  const {queue} = route.params;
  const {t} = useTranslation('admin');
  const users = useQuery((queue === 'ids' ? queryPendingIds : queryPendingDrivers)(campus.id));
  const PendingCard = queue === 'ids' ? PendingIdCard : PendingDriverCard;
  return (
    <Screen isFixed title={t('titles.AdminVerification')} subtitle={campus.name}>
      <PagedList
        resource={users}
        header={
          <SegmentedChoice
            label={t('queue.label')}
            choices={QUEUES.map(value => ({value, label: t(`queue.${value}.tab`)}))}
            value={queue}
            onChange={value => navigation.setParams({queue: value})}
          />
        }
        skeleton={<CardsSkeleton heights={[140, 140, 140]} />}
        empty={{
          icon: 'check-decagram-outline',
          title: t(`queue.${queue}.empty`),
          body: t(`queue.${queue}.emptyBody`),
        }}
        renderItem={user => <PendingCard user={user} campus={campus} />}
      />
    </Screen>
  );
}

export const VerificationScreen = withCampus(VerificationQueue);
