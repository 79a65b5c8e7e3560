import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {userPaths} from '@domain/documents/user';
import {useAccount} from '@/shared/account';
import {InlineNotice, ListRow, Screen} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {CampusIdCard} from '../components/CampusIdCard';
import {DrivingSection} from '../components/DrivingSection';
import {MenuSection} from '../components/MenuSection';
import {ProfileHeader} from '../components/ProfileHeader';
import {ReferralCard} from '../components/ReferralCard';
import {OtherDevicesRow, SignOutRow} from '../components/SignOutRows';
import {ThemeChoice} from '../components/ThemeChoice';

function SuspensionNotice({reason}: {reason: string | null}): ReactElement {
  const {t} = useTranslation('account');
  const body = t('suspended.body');
  return (
    <InlineNotice
      tone="red"
      title={t('suspended.title')}
      text={reason === null ? body : `${t('suspended.reason', {reason})}\n${body}`}
    />
  );
}

export function AccountTab(): ReactElement {
  const {t} = useTranslation(['account', 'common', 'disputes']);
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const adminGrant = useDocument(userPaths.adminGrant(user.id), {isCached: true}).data;
  return (
    <Screen isRoot title={t('common:tabs.Account')}>
      <ProfileHeader />
      {user.isSuspended && <SuspensionNotice reason={user.suspensionReason} />}
      <CampusIdCard />
      {!!adminGrant?.campusIds.length && (
        <MenuSection title={t('sections.office')}>
          <ListRow
            icon="shield-account-outline"
            tone="purple"
            title={t('menu.admin')}
            subtitle={t('menu.adminDetail')}
            onPress={() => navigation.navigate('AdminHome')}
          />
        </MenuSection>
      )}
      <ReferralCard />
      <DrivingSection />
      <MenuSection title={t('sections.support')}>
        <ListRow
          icon="help-circle-outline"
          tone="blue"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="flag-outline"
          tone="orange"
          title={t('disputes:myReports.title')}
          onPress={() => navigation.navigate('MyReports')}
        />
        <ListRow
          icon="cash-refund"
          tone="green"
          title={t('menu.balanceRequest')}
          onPress={() => navigation.navigate('BalanceRequest')}
        />
      </MenuSection>
      <MenuSection title={t('sections.app')}>
        <ThemeChoice />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </MenuSection>
      <MenuSection title={t('sections.security')}>
        <SignOutRow />
        <OtherDevicesRow />
        <ListRow
          icon="trash-can-outline"
          tone="red"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuSection>
    </Screen>
  );
}
