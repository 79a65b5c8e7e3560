import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {useDependencies} from '@/di';
import {
  darkPalette,
  IsDarkContext,
  lightPalette,
  THEME_PREFERENCE_KEY,
} from '@/shared/design-system';
import {useStoredValue} from '@/shared/storage/useStoredValue';

export function ThemeRoot({children}: {children: ReactNode}): ReactElement {
  const systemScheme = useColorScheme();
  const [preference] = useStoredValue(THEME_PREFERENCE_KEY);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const {system} = useDependencies();
  useEffect(() => system.setColorScheme(preference), [system, preference]);
  return (
    <IsDarkContext value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={{flex: 1, backgroundColor: (isDark ? darkPalette : lightPalette).page}}>
        {children}
      </View>
    </IsDarkContext>
  );
}
