import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDependencies} from '@/di';
import {
  AppText,
  BrandMark,
  Column,
  ErrorNotice,
  ListRow,
  Screen,
  space,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {MenuSection} from '../components/MenuSection';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {appVersion, system} = useDependencies();
  const openLicence = useAction(() => system.openUrl(OPENSTREETMAP_COPYRIGHT_URL));
  return (
    <Screen title={t('about.title')}>
      <Column align="center" gap="sm" style={styles.brand}>
        <BrandMark size={88} />
        <AppText variant="headline">{t('common:appName')}</AppText>
        <AppText align="center">{t('about.story')}</AppText>
        <AppText variant="caption">{t('about.version', {version: appVersion})}</AppText>
      </Column>
      <MenuSection title={t('about.credits')}>
        <ListRow
          icon="map-outline"
          tone="green"
          title={t('about.landmarks')}
          subtitle={t('about.landmarksCredit')}
          onPress={openLicence.run}
        />
        <ListRow
          icon="shape-outline"
          tone="purple"
          title={t('about.icons')}
          subtitle={t('about.iconsCredit')}
        />
      </MenuSection>
      <ErrorNotice error={openLicence.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({brand: {paddingVertical: space.xxl}});
