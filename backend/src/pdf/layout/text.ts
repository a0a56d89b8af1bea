import type { Language } from '@rentlark/lang'
import { LineBreaker } from 'linebreak'
import type { PdfDocument } from './document'
import { loadFont, splitIntoRuns, type TextRun } from './fonts'
import type { TextStyle } from './theme'

export interface StyledText {
  text: string
  style: TextStyle
}

// As fractions of the font size.
const HALF_CAP_HEIGHT = 0.36
const BOLD_OUTLINE_WIDTH = 0.03
// Absorbs the rounding in a column that is exactly as wide as its content.
const WIDTH_TOLERANCE = 0.5

/** pdfkit accepts a parsed font, which its type declarations omit. */
const selectFont = (document: PdfDocument, { fontName }: TextRun, { size }: TextStyle): PdfDocument =>
  document.font(loadFont(fontName) as unknown as Buffer, size)

const listRuns = (document: PdfDocument, { text, style }: StyledText): TextRun[] =>
  splitIntoRuns(text, { isBold: style.isBold, language: document.options.lang as Language })

/** Composes accents, and removes the control and format characters that have no glyph. */
const normalizeText = (text: string): string =>
  text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '')

/** Returns the width of one line. */
export const measureText = (document: PdfDocument, { text, style }: StyledText): number =>
  listRuns(document, { text, style }).reduce(
    (width, run) => width + selectFont(document, run, style).widthOfString(run.text),
    0,
  )

/** Splits `text` at each break opportunity of the Unicode line breaking algorithm. */
const splitIntoWords = (text: string): string[] => {
  const breaker = new LineBreaker(text)
  const words: string[] = []
  let start = 0
  for (let opportunity = breaker.nextBreak(); opportunity; opportunity = breaker.nextBreak()) {
    words.push(text.slice(start, opportunity.position))
    start = opportunity.position
  }
  return words
}

/** Wraps across fonts, which pdfkit cannot do for right-aligned text. A word wider than a line breaks anywhere. */
export const wrapText = (document: PdfDocument, { text, style }: StyledText, width: number): StyledText[] => {
  const measurePart = (part: string): number => measureText(document, { text: part, style })
  const maxWidth = width + WIDTH_TOLERANCE
  const wrapParagraph = (paragraph: string): string[] => {
    const parts = splitIntoWords(paragraph).flatMap((word) =>
      measurePart(word.trimEnd()) > maxWidth ? [...word] : word,
    )
    const lines: string[] = []
    let line = ''
    let lineWidth = 0
    for (const part of parts) {
      if (line && lineWidth + measurePart(part.trimEnd()) > maxWidth) {
        lines.push(line)
        line = ''
        lineWidth = 0
      }
      line += part
      lineWidth += measurePart(part)
    }
    return [...lines, line]
  }
  return normalizeText(text)
    .split('\n')
    .flatMap(wrapParagraph)
    .map((line) => ({ text: line.trimEnd(), style }))
}

/** Draws one line, with all of its runs on one baseline. */
export const drawText = (document: PdfDocument, { text, style }: StyledText, left: number, top: number): void => {
  const baseline = top + style.lineHeight / 2 + style.size * HALF_CAP_HEIGHT
  let runLeft = left
  for (const run of listRuns(document, { text, style })) {
    // An outline makes Chinese and Japanese bold, which saves loading another font of up to 10 MB.
    const hasOutline = style.isBold && run.fontName !== 'semibold'
    if (hasOutline) {
      document.lineWidth(style.size * BOLD_OUTLINE_WIDTH).strokeColor(style.color)
    }
    selectFont(document, run, style)
      .fillColor(style.color)
      .text(run.text, runLeft, baseline, { lineBreak: false, baseline: 'alphabetic', fill: true, stroke: hasOutline })
    runLeft += document.widthOfString(run.text)
  }
}
