import type { Language } from '@rentlark/lang'
import { LineBreaker } from 'linebreak'
import type { PdfDocument } from './document'
import { loadFont, splitIntoRuns, type TextRun } from './fonts'
import { isParagraphRightToLeft, prepareShaping, reorderLine } from './scripts'
import type { TextStyle } from './theme'

export interface StyledText {
  text: string
  style: TextStyle
  /** The direction of the paragraph that a wrapped line belongs to. */
  isRightToLeft?: boolean
}

// As fractions of the font size.
const HALF_CAP_HEIGHT = 0.36
const BOLD_OUTLINE_WIDTH = 0.03
// Absorbs the rounding in a column that is exactly as wide as its content.
const WIDTH_TOLERANCE = 0.5

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' })
const thaiWordSegmenter = new Intl.Segmenter('th', { granularity: 'word' })

/** Segments in slices, because on Node 20 the time is quadratic in the length of the input. */
const listSegments = (segmenter: Intl.Segmenter, text: string): string[] =>
  (text.match(/.{1,1000}\p{Mark}{0,9}/gsu) ?? []).flatMap((slice) =>
    Array.from(segmenter.segment(slice), ({ segment }) => segment),
  )

/** pdfkit accepts a parsed font, which its type declarations omit. */
const selectFont = (document: PdfDocument, { fontName }: TextRun, { size }: TextStyle): PdfDocument =>
  document.font(loadFont(fontName) as unknown as Buffer, size)

const listRuns = (document: PdfDocument, { text, style, isRightToLeft }: StyledText): TextRun[] =>
  splitIntoRuns(reorderLine(text, isRightToLeft), {
    isBold: style.isBold,
    language: document.options.lang as Language,
  }).flatMap(prepareShaping)

/** Composes accents, and removes control and format characters, except the non-joiner that Persian spelling needs. */
const normalizeText = (text: string): string =>
  text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/(?![\n\u200C])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '')

/** Returns the width of one line. */
export const measureText = (document: PdfDocument, { text, style }: StyledText): number =>
  listRuns(document, { text, style }).reduce(
    (width, run) => width + selectFont(document, run, style).widthOfString(run.text),
    0,
  )

/** Splits `text` at each break opportunity of the Unicode line breaking algorithm, and between Thai words. */
const splitIntoWords = (text: string): string[] => {
  const breaker = new LineBreaker(text)
  const words: string[] = []
  let start = 0
  for (let opportunity = breaker.nextBreak(); opportunity; opportunity = breaker.nextBreak()) {
    words.push(text.slice(start, opportunity.position))
    start = opportunity.position
  }
  return words.flatMap((word) => (/\p{Script=Thai}/u.test(word) ? listSegments(thaiWordSegmenter, word) : word))
}

/** Wraps across fonts, which pdfkit cannot do for right-aligned text. A word wider than a line breaks between graphemes. */
export const wrapText = (document: PdfDocument, { text, style }: StyledText, width: number): StyledText[] => {
  const measurePart = (part: string): number => measureText(document, { text: part, style })
  const maxWidth = width + WIDTH_TOLERANCE
  const wrapParagraph = (paragraph: string): string[] => {
    const parts = splitIntoWords(paragraph).flatMap((word) =>
      measurePart(word.trimEnd()) > maxWidth ? listSegments(graphemeSegmenter, word) : word,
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
    .flatMap((paragraph) => {
      const isRightToLeft = isParagraphRightToLeft(paragraph)
      return wrapParagraph(paragraph).map((line) => ({ text: line.trimEnd(), style, isRightToLeft }))
    })
}

/** Draws one line, with all of its runs on one baseline. */
export const drawText = (document: PdfDocument, line: StyledText, left: number, top: number): void => {
  const { style } = line
  const baseline = top + style.lineHeight / 2 + style.size * HALF_CAP_HEIGHT
  let runLeft = left
  for (const run of listRuns(document, line)) {
    // An outline makes a fallback font bold, which saves loading another font of up to 10 MB.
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
