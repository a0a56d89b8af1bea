import '@/assets/base.css'
import { PALETTES, type Palette } from '@rentlark/app-core'
import type { ReactNode } from 'react'

const declareVariables = (values: Record<string, string>, prefix = ''): string =>
  Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}: ${value};`)
    .join('')

const declarePalette = ({ tones, ...colors }: Palette): string =>
  [declareVariables(colors), ...Object.entries(tones).map(([name, tone]) => declareVariables(tone, `${name}-`))].join(
    '',
  )

const PALETTE_RULES = `
  :root { ${declarePalette(PALETTES.light)} }
  @media (prefers-color-scheme: dark) { :root { ${declarePalette(PALETTES.dark)} } }`

/** The page's background and font, and the palette as CSS variables, for what is shown before MUI has loaded. */
export const BaseStyles = (): ReactNode => <style>{PALETTE_RULES}</style>
