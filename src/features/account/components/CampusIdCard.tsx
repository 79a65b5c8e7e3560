import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '@/shared/account';
import {Badge, Card, InlineNotice, ListRow} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

export function CampusIdCard(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const {user, campus} = useAccount();
  const {idStatus} = user;
  const openIdScreen = (): void => navigation.navigate('CampusId');

  if (idStatus === 'rejected') {
    return (
      <InlineNotice
        tone="red"
        title={t('id.rejectedTitle')}
        text={user.idRejectionReason ?? t('id.notice.rejected')}
        action={{label: t('id.correct'), onPress: openIdScreen}}
      />
    );
  }
  return (
    <Card isList>
      {idStatus === 'none' ? (
        <ListRow
          icon="card-account-details-outline"
          tone="blue"
          title={t('id.add')}
          subtitle={t('id.addDetail', {percent: campus.tariff.guestSurchargePct})}
          onPress={openIdScreen}
        />
      ) : (
        <ListRow
          icon="card-account-details-outline"
          tone="blue"
          title={t('id.title')}
          subtitle={user.idNumber ?? undefined}
          trailing={
            <Badge
              label={t(`id.status.${idStatus}`)}
              tone={idStatus === 'verified' ? 'green' : 'yellow'}
              icon={idStatus === 'verified' ? 'check-decagram' : 'clock-outline'}
            />
          }
          onPress={openIdScreen}
        />
      )}
    </Card>
  );
}
