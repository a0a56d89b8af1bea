export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'accent'

/** Every text colour has a contrast of at least 4.5 on the backgrounds that it is used on. */
export interface Palette {
  background: string
  surface: string
  /** Filter columns, table headers and placeholders. */
  surfaceVariant: string
  border: string
  /** The border of an input. */
  outline: string
  text: string
  textSecondary: string
  header: string
  onHeader: string
  primary: string
  onPrimary: string
  accent: string
  onAccent: string
  tones: Record<Tone, { background: string; text: string }>
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#fafafa',
    surface: '#ffffff',
    surfaceVariant: '#f3f4f4',
    border: '#e2e4e4',
    outline: '#868b8b',
    text: '#1a1a1a',
    textSecondary: '#5a6060',
    header: '#1a1a1a',
    onHeader: '#ffffff',
    primary: '#1a1a1a',
    onPrimary: '#ffffff',
    accent: '#0f766e',
    onAccent: '#ffffff',
    tones: {
      neutral: { background: '#e8eaea', text: '#474d4d' },
      info: { background: '#dbe9f8', text: '#17518f' },
      success: { background: '#d7f2dd', text: '#17622f' },
      warning: { background: '#fde8cc', text: '#834400' },
      danger: { background: '#fce0de', text: '#a8211a' },
      accent: { background: '#d3f1ec', text: '#0b5d57' },
    },
  },
  dark: {
    background: '#111313',
    surface: '#1c1f1f',
    surfaceVariant: '#262a2a',
    border: '#343939',
    outline: '#7d8585',
    text: '#f1f3f3',
    textSecondary: '#a9b1b1',
    header: '#1a1a1a',
    onHeader: '#ffffff',
    primary: '#f1f3f3',
    onPrimary: '#1a1a1a',
    accent: '#5ed3c5',
    onAccent: '#06302c',
    tones: {
      neutral: { background: '#333838', text: '#d3d9d9' },
      info: { background: '#18324f', text: '#a6cdf7' },
      success: { background: '#173a22', text: '#9fe0af' },
      warning: { background: '#45300f', text: '#f8ca8a' },
      danger: { background: '#4b1f1c', text: '#f9b0aa' },
      accent: { background: '#113c38', text: '#8ee3d8' },
    },
  },
}
