import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { type ColorScheme, type Theme, themes } from './themes';

const ThemeContext = createContext<Theme>(themes.light);

interface Props {
  /** Defaults to the device's setting. */
  colorScheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: Props): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[colorScheme ?? deviceScheme];
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
