import {useMemo, type ReactElement, type ReactNode} from 'react';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useIsDark, usePalette} from '@/shared/design-system';

export function NavigationRoot({children}: {children: ReactNode}): ReactElement {
  const palette = usePalette();
  const isDark = useIsDark();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: palette.page, card: palette.card},
    }),
    [isDark, palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
