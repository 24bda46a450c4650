import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import darkColors from './darkColors.json'
import lightColors from './lightColors.json'
import { FONTS } from './typography'

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
const RADIUS = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 }
const MIN_TARGET_SIZE = 48

/** Maps the Material 3 roles that the palette doesn't name, so that no Paper default remains. */
function createMaterialColors(colors) {
  const { primary, onPrimary, primaryContainer, surface } = colors
  return {
    onPrimaryContainer: primary,
    inversePrimary: primaryContainer,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: primary,
    error: colors.fire,
    onError: surface,
    errorContainer: colors.fireContainer,
    onErrorContainer: colors.fire,
    onBackground: colors.onSurface,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.outline,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface
    }
  }
}

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    colors: { ...createMaterialColors(colors), ...colors },
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    tones: {
      fire: { foreground: colors.fire, background: colors.fireContainer },
      fireFill: { foreground: colors.onFireFill, background: colors.fireFill },
      onFireFill: { foreground: colors.fireFill, background: colors.onFireFill },
      fault: { foreground: colors.fault, background: colors.faultContainer },
      normal: { foreground: colors.normal, background: colors.normalContainer },
      primary: { foreground: colors.primary, background: colors.primaryContainer },
      neutral: { foreground: colors.onSurfaceVariant, background: colors.surfaceVariant }
    },
    spacing: SPACING,
    radius: RADIUS,
    minTargetSize: MIN_TARGET_SIZE,
    navigation: {
      dark: paperTheme.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.fire
      }
    }
  }
}

export const THEMES = {
  light: createTheme(MD3LightTheme, lightColors),
  dark: createTheme(MD3DarkTheme, darkColors)
}
