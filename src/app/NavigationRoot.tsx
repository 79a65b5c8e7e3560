import {useMemo, type ReactElement, type ReactNode} from 'react';
import {DefaultTheme, NavigationContainer, type InitialState} from '@react-navigation/native';
import {useIsDark, usePalette} from '@/shared/design-system';

interface NavigationRootProps {
  /** Read on mount only. */
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot({initialState, children}: NavigationRootProps): ReactElement {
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
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
