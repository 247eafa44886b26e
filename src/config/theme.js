import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The argument of `useFonts`. Subpath imports keep the other weights out of the bundle. */
export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
};

const sharedTokens = {
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { sm: 8, md: 12, lg: 20, pill: 999 },
  sizes: { touchTarget: 48, largeTouchTarget: 56 },
  opacity: { pressed: 0.7, disabled: 0.45 },
};

const lightColors = {
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F4FB',
  onPrimaryContainer: '#055A87',
  secondary: '#0E9AA7',
  background: '#F3F7FA',
  surface: '#FFFFFF',
  text: '#1F2937',
  textSecondary: '#5B6778',
  border: '#E2E8F0',
  inputBorder: '#C3CEDB',
  inputBackground: '#FAFBFD',
  chip: '#EDF2F7',
  pressed: '#E2EAF2',
  muted: '#B8C9D9',
  star: '#E08A00',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerContainer: '#FDE8E6',
  success: '#15693B',
  successContainer: '#DFF5E7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  inverseSurface: '#112738',
  onInverseSurface: '#E8F1F7',
  inversePrimary: '#44DBE9',
  scrim: 'rgba(8, 23, 35, 0.55)',
};

const darkColors = {
  primary: '#44DBE9',
  onPrimary: '#06202F',
  primaryContainer: '#10364A',
  onPrimaryContainer: '#8BE9F2',
  secondary: '#8AA8FF',
  background: '#081723',
  surface: '#112738',
  text: '#E8F1F7',
  textSecondary: '#9DB1C2',
  border: '#1E3A50',
  inputBorder: '#36566F',
  inputBackground: '#0C1F2E',
  chip: '#1B364B',
  pressed: '#224259',
  muted: '#3A607D',
  star: '#FBBF24',
  danger: '#FF9C92',
  onDanger: '#3B0A06',
  dangerContainer: '#43201F',
  success: '#6FDD9B',
  successContainer: '#123B2C',
  warning: '#FCD34D',
  warningContainer: '#3B3114',
  inverseSurface: '#E8F1F7',
  onInverseSurface: '#112738',
  inversePrimary: '#055A87',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Colors of the photo viewer and of controls on a photo, the same in both themes. */
const photoColors = { photoBackground: '#000000', photoScrim: 'rgba(0, 0, 0, 0.6)', onPhoto: '#FFFFFF' };

function createTheme(isDark, colors) {
  return {
    ...sharedTokens,
    isDark,
    colors: {
      ...colors,
      ...photoColors,
      swatchBorder: '#9DB1C2',
      switchThumb: '#FFFFFF',
      changed: colors.warning,
      changedContainer: colors.warningContainer,
      added: colors.success,
      addedContainer: colors.successContainer,
      removed: colors.danger,
      removedContainer: colors.dangerContainer,
    },
    shadows: {
      card: { boxShadow: '0 1px 4px rgba(8, 23, 35, 0.09)' },
      floating: { boxShadow: '0 4px 14px rgba(8, 23, 35, 0.28)' },
    },
  };
}

/** The tokens for the light color scheme. */
export const lightTheme = createTheme(false, lightColors);

/** The tokens for the dark color scheme. */
export const darkTheme = createTheme(true, darkColors);
