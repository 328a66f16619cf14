import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, useColorScheme, type ViewStyle } from 'react-native';

const lightColors = {
  background: '#F5F3ED',
  surface: '#FFFEFB',
  surfaceMuted: '#EAE8E0',
  text: '#17232B',
  textMuted: '#4F5E68',
  rule: '#D8D5CB',
  /** The outline of a control; at least 3:1 against `surface`. */
  outline: '#7C878E',
  primary: '#1F4E6B',
  onPrimary: '#FFFFFF',
  primarySoft: '#E0EAEF',
  header: '#1C3547',
  onHeader: '#F7F5EF',
  onHeaderMuted: '#BFD0DB',
  contour: '#35566C',
  danger: '#C2261F',
  onDanger: '#FFFFFF',
  dangerText: '#A81D17',
  dangerSoft: '#FBE7E3',
  warningText: '#764A00',
  warningSoft: '#F9EDCF',
  successText: '#1B6340',
  successSoft: '#E0EFE3',
  scrim: '#0B141AA6',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  background: '#0F171D',
  surface: '#18232B',
  surfaceMuted: '#222F39',
  text: '#ECEFEE',
  textMuted: '#A5B3BC',
  rule: '#2C3A44',
  outline: '#6F808B',
  primary: '#9CC9E4',
  onPrimary: '#0C1E2A',
  primarySoft: '#1D3342',
  header: '#172834',
  onHeader: '#F1F3F1',
  onHeaderMuted: '#AEC1CD',
  contour: '#2A4556',
  danger: '#D6352C',
  onDanger: '#FFFFFF',
  dangerText: '#FF9F96',
  dangerSoft: '#3B1C1B',
  warningText: '#F1C775',
  warningSoft: '#342A14',
  successText: '#8CD5AA',
  successSoft: '#15301F',
  scrim: '#000000B3',
};

interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 4, md: 8, lg: 14, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  sosButton: 64,
  /** The width and height that content leaves free at the bottom right for the SOS button. */
  sosClearance: 88,
  maxContentWidth: 640,
} as const;

export const FLOATING_SHADOW = '0 2px 10px rgba(8, 16, 22, 0.28)';

const regularFont = { fontFamily: 'Google Sans', fontWeight: '400' } as const;
const strongFont = { fontFamily: 'Google Sans', fontWeight: '600' } as const;

// Line heights leave room for Georgian, whose ascenders and descenders are longer than Latin's.
export const typography = {
  display: { ...strongFont, fontSize: 28, lineHeight: 36 },
  title: { ...strongFont, fontSize: 21, lineHeight: 28 },
  heading: { ...strongFont, fontSize: 17, lineHeight: 24 },
  body: { ...regularFont, fontSize: 16, lineHeight: 23 },
  bodyStrong: { ...strongFont, fontSize: 16, lineHeight: 23 },
  label: { ...strongFont, fontSize: 14, lineHeight: 20 },
  detail: { ...regularFont, fontSize: 14, lineHeight: 20 },
  caption: { ...regularFont, fontSize: 12, lineHeight: 17 },
} as const;

const ThemeContext = createContext(lightTheme);

export const AppThemeProvider = ThemeContext.Provider;

/** For the provider only: each caller adds a listener to the system's appearance. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet of the current theme. Each sheet is built once, on first use. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
