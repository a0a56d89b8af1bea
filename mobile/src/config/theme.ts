import { PALETTES, type Palette } from '@rentlark/app-core'
import { StyleSheet } from 'react-native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper'

export const RADIUS = 8
/** The margin of a screen, and the padding of a panel. */
export const GUTTER = 16
export const TOUCH_TARGET = 44
/** The height of a button or an input. */
export const CONTROL_HEIGHT = 48
/** Titles and icons scale less than body text, as in both systems' own apps. */
export const MAX_TITLE_SCALE = 1.4

interface AppTheme extends MD3Theme {
  palette: Palette
}

const SEMIBOLD = { fontWeight: '600', letterSpacing: 0 } as const

const FONTS = configureFonts({
  config: {
    headlineMedium: SEMIBOLD,
    headlineSmall: SEMIBOLD,
    titleLarge: { ...SEMIBOLD, fontSize: 20, lineHeight: 26 },
    titleMedium: { ...SEMIBOLD, lineHeight: 22 },
    titleSmall: SEMIBOLD,
    labelLarge: { ...SEMIBOLD, fontSize: 15 },
    labelMedium: SEMIBOLD,
    bodyLarge: { letterSpacing: 0, lineHeight: 22 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0, fontSize: 13, lineHeight: 18 },
  },
})

const createTheme = (base: MD3Theme, palette: Palette): AppTheme => ({
  ...base,
  palette,
  fonts: FONTS,
  roundness: RADIUS,
  colors: {
    ...base.colors,
    // Paper uses `primary` for focus, selection and progress. Filled buttons use `palette.primary`.
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: palette.primary,
    onPrimaryContainer: palette.onPrimary,
    secondaryContainer: palette.tones.accent.background,
    onSecondaryContainer: palette.tones.accent.text,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.surfaceVariant,
    onSurfaceVariant: palette.textSecondary,
    outline: palette.outline,
    outlineVariant: palette.border,
    error: palette.tones.danger.text,
    backdrop: 'rgba(0, 0, 0, 0.55)',
  },
})

export const THEMES = {
  light: createTheme(MD3LightTheme, PALETTES.light),
  dark: createTheme(MD3DarkTheme, PALETTES.dark),
}

export const usePalette = (): Palette => useTheme<AppTheme>().palette

/** Returns a hook that gives the styles of the active colour scheme. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => Styles) => {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(PALETTES.light))
  const darkStyles = StyleSheet.create<Styles>(defineStyles(PALETTES.dark))
  const useStyles = (): Styles => (useTheme().dark ? darkStyles : lightStyles)
  return useStyles
}
