import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {userPaths, type UserAccount, type Vehicle} from '@domain/documents/user';
import {VehiclePhotos} from '@/features/account';
import {PlateTag} from '@/shared/components';
import {
  AppText,
  CardsSkeleton,
  Column,
  DetailRow,
  InlineNotice,
  ResourceView,
  Row,
} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {ReviewActions} from './ReviewActions';

function VehicleDetails({vehicle, campus}: {vehicle: Vehicle; campus: Campus}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {formatDayAndTime} = useFormatters(campus);
  return (
    <>
      <Row gap="md">
        <Column fill>
          <AppText variant="rowTitle">{`${vehicle.colour} ${vehicle.make}`}</AppText>
          <AppText variant="caption">
            {`${t(`common:vehicleType.${vehicle.type}`)} · ${t('common:seats', {count: vehicle.seats})}`}
          </AppText>
        </Column>
        <PlateTag plate={vehicle.plate} />
      </Row>
      <VehiclePhotos vehicle={vehicle} />
      <DetailRow label={t('user.submitted')} value={formatDayAndTime(vehicle.submittedAt)} />
    </>
  );
}

/** An application with its photos, and the decision while it is pending. */
export function DriverReview({user, campus}: {user: UserAccount; campus: Campus}): ReactElement {
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const application = useDocument(userPaths.vehicle(user.id));
  return (
    <ResourceView resource={application} skeleton={<CardsSkeleton heights={[40, 128]} />}>
      {vehicle => (
        <>
          <VehicleDetails vehicle={vehicle} campus={campus} />
          {user.driverStatus === 'rejected' && vehicle.rejectionReason !== null && (
            <InlineNotice title={t('user.rejectionReason')} text={vehicle.rejectionReason} />
          )}
          {user.driverStatus === 'pending' && (
            <ReviewActions
              key={vehicle.submittedAt}
              subject="driver"
              user={user}
              approvalBlocker={
                user.idStatus === 'verified' ? undefined : t('review.driver.blocked')
              }
              sendDecision={decision =>
                server.call('reviewDriverApplication', {
                  campusId: campus.id,
                  userId: user.id,
                  submittedAt: vehicle.submittedAt,
                  decision,
                })
              }
            />
          )}
        </>
      )}
    </ResourceView>
  );
}
