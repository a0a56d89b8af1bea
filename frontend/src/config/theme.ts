import { createTheme, type PaletteOptions } from '@mui/material'
import type {} from '@mui/x-date-pickers/themeAugmentation'
import { PALETTES, type Palette, type Tone } from '@rentlark/app-core'

export const HEADER_HEIGHT = 56
export const TOUCH_TARGET_SIZE = 44

declare module '@mui/material/styles' {
  interface CssThemeVariables {
    enabled: true
  }
  interface TypeBackground {
    variant: string
  }
  interface PaletteOptions {
    header?: { background: string; text: string }
    outline?: string
    tones?: Record<Tone, { background: string; text: string }>
  }
}

const createPalette = ({ tones, ...colors }: Palette): PaletteOptions => ({
  primary: { main: colors.primary, dark: colors.textSecondary, contrastText: colors.onPrimary },
  secondary: { main: colors.accent, contrastText: colors.onAccent },
  error: { main: tones.danger.text },
  warning: { main: tones.warning.text },
  info: { main: tones.info.text },
  success: { main: tones.success.text },
  background: { default: colors.background, paper: colors.surface, variant: colors.surfaceVariant },
  text: { primary: colors.text, secondary: colors.textSecondary },
  action: { active: colors.textSecondary },
  divider: colors.border,
  header: { background: colors.header, text: colors.onHeader },
  outline: colors.outline,
  tones,
})

const TOUCH_TARGET = { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE }
const ACCENT_PROPS = { defaultProps: { color: 'secondary' } } as const
const FOCUS_OUTLINE = { outline: '2px solid var(--mui-palette-secondary-main)', outlineOffset: 2 }
const INSET_FOCUS_OUTLINE = { '&.Mui-focusVisible': { outlineOffset: -2 } }
const POPUP_SURFACE = { border: '1px solid var(--mui-palette-divider)', boxShadow: '0 8px 24px rgb(0 0 0 / 14%)' }
// A disabled field shows a fixed value and says why it is fixed, so its text keeps its contrast.
const FIELD_TEXT = { styleOverrides: { root: { '&.Mui-disabled': { color: 'var(--mui-palette-text-secondary)' } } } }
const OUTLINED_INPUT = {
  styleOverrides: {
    root: {
      backgroundColor: 'var(--mui-palette-background-paper)',
      '&.Mui-disabled': { backgroundColor: 'var(--mui-palette-background-variant)' },
    },
    input: {
      '&::placeholder': { opacity: 0.7 },
      '&.Mui-disabled': { WebkitTextFillColor: 'var(--mui-palette-text-secondary)' },
    },
    notchedOutline: { borderColor: 'var(--mui-palette-outline)' },
  },
}

export const theme = createTheme({
  cssVariables: true,
  colorSchemes: { light: { palette: createPalette(PALETTES.light) }, dark: { palette: createPalette(PALETTES.dark) } },
  shape: { borderRadius: 8 },
  motion: { reducedMotion: 'system' },
  typography: {
    fontFamily: 'var(--fontFamily)',
    h1: { fontSize: '1.5rem', fontWeight: 600, lineHeight: 1.25, letterSpacing: '-0.01em' },
    h2: { fontSize: '1rem', fontWeight: 600, lineHeight: 1.4 },
    h3: { fontSize: '0.875rem', fontWeight: 600, lineHeight: 1.4 },
    h6: { fontSize: '1.125rem', fontWeight: 600, lineHeight: 1.35 },
    caption: { fontSize: '0.8125rem', lineHeight: 1.4 },
    button: { textTransform: 'none', fontWeight: 600, lineHeight: 1.3 },
  },
  components: {
    MuiFormHelperText: FIELD_TEXT,
    MuiFormLabel: FIELD_TEXT,
    MuiCssBaseline: {
      styleOverrides: {
        html: { scrollPaddingTop: HEADER_HEIGHT * 2 },
        'a:focus-visible': FOCUS_OUTLINE,
        '#nprogress .bar': {
          position: 'fixed',
          inset: '0 0 auto',
          zIndex: 2000,
          height: 3,
          background: PALETTES.dark.accent,
        },
      },
    },
    MuiButtonBase: { styleOverrides: { root: { '&.Mui-focusVisible': FOCUS_OUTLINE } } },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: { root: { minHeight: TOUCH_TARGET_SIZE }, text: { textAlign: 'start' } },
    },
    MuiIconButton: { styleOverrides: { sizeMedium: TOUCH_TARGET } },
    MuiListItemButton: { styleOverrides: { root: { minHeight: TOUCH_TARGET_SIZE, ...INSET_FOCUS_OUTLINE } } },
    MuiTab: { styleOverrides: { root: INSET_FOCUS_OUTLINE } },
    MuiTabScrollButton: { styleOverrides: { root: { width: TOUCH_TARGET_SIZE, '&.Mui-disabled': { opacity: 0.3 } } } },
    MuiCardActionArea: { styleOverrides: { root: INSET_FOCUS_OUTLINE } },
    MuiMenuItem: {
      styleOverrides: {
        root: { '&&': { minHeight: TOUCH_TARGET_SIZE }, whiteSpace: 'normal', ...INSET_FOCUS_OUTLINE },
      },
    },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiPopover: { styleOverrides: { paper: POPUP_SURFACE } },
    MuiAutocomplete: {
      styleOverrides: {
        // The value can use the space of the Clear button while that is hidden.
        inputRoot: { '&&&:not(.Mui-focused, :hover, :has(.MuiChip-root))': { paddingRight: 36 } },
        paper: POPUP_SURFACE,
        popupIndicator: { width: 28 },
        clearIndicator: { width: 28 },
      },
    },
    MuiLink: { defaultProps: { color: 'secondary', underline: 'hover' } },
    MuiOutlinedInput: OUTLINED_INPUT,
    MuiPickersOutlinedInput: OUTLINED_INPUT,
    MuiDateCalendar: {
      styleOverrides: {
        root: {
          '&& button.Mui-selected': {
            backgroundColor: 'var(--mui-palette-secondary-main)',
            color: 'var(--mui-palette-secondary-contrastText)',
          },
          '@media (pointer: coarse)': {
            height: 'auto',
            maxHeight: 'none',
            '& :is(.MuiPickerDay-root, .MuiDayCalendar-weekDayLabel)': {
              ...TOUCH_TARGET,
              margin: 0,
              borderRadius: '50%',
            },
            '& .MuiPickersCalendarHeader-switchViewButton': TOUCH_TARGET,
            '& .MuiDayCalendar-weekContainer': { margin: 0 },
            '& .MuiDayCalendar-slideTransition': { minHeight: 6 * TOUCH_TARGET_SIZE },
          },
        },
      },
    },
    MuiFormControl: ACCENT_PROPS,
    MuiTextField: ACCENT_PROPS,
    MuiCheckbox: ACCENT_PROPS,
    MuiRadio: ACCENT_PROPS,
    MuiSwitch: ACCENT_PROPS,
    MuiCircularProgress: ACCENT_PROPS,
    MuiLinearProgress: ACCENT_PROPS,
  },
})
