import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  ListRow,
  SegmentedChoice,
  space,
  THEME_PREFERENCE_KEY,
  type ThemePreference,
} from '@/shared/design-system';
import {useStoredValue} from '@/shared/storage/useStoredValue';

const PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeChoice(): ReactElement {
  const {t} = useTranslation('account');
  const [preference, setPreference] = useStoredValue(THEME_PREFERENCE_KEY);
  return (
    <Column style={styles.container}>
      <ListRow icon="theme-light-dark" tone="purple" title={t('theme.label')} />
      <SegmentedChoice
        label={t('theme.label')}
        choices={PREFERENCES.map(value => ({value, label: t(`theme.${value}`)}))}
        value={preference}
        onChange={setPreference}
      />
    </Column>
  );
}

const styles = StyleSheet.create({container: {paddingBottom: space.md}});
