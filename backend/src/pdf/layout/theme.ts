/** Lengths are in points. */
export interface TextStyle {
  size: number
  lineHeight: number
  color: string
  isBold?: boolean
}

export const COLORS = { text: '#1a1a1a', secondaryText: '#5a6060', divider: '#d9dcdc', accent: '#0f766e' }

export const STYLES = {
  title: { size: 22, lineHeight: 28, color: COLORS.text, isBold: true },
  brand: { size: 13, lineHeight: 17, color: COLORS.accent, isBold: true },
  heading: { size: 10.5, lineHeight: 15, color: COLORS.text, isBold: true },
  strong: { size: 9.5, lineHeight: 13.5, color: COLORS.text, isBold: true },
  body: { size: 9.5, lineHeight: 13.5, color: COLORS.text },
  caption: { size: 8, lineHeight: 12, color: COLORS.secondaryText },
  watermark: { size: 84, lineHeight: 100, color: '#ebeded', isBold: true },
} satisfies Record<string, TextStyle>
