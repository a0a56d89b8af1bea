import { setImmediate } from 'node:timers/promises'
import QRCode from 'qrcode'
import type { Label, LabelSheetsDefinition, PageSize } from '../definition'
import { drawLines, sumLineHeights } from './boxes'
import { renderDocument, type PdfDocument } from './document'
import { wrapText, type StyledText } from './text'
import { COLORS, type TextStyle } from './theme'

/** Lengths are in points. The labels are centred on the page, with no gap between rows. */
interface SheetFormat {
  rowCount: number
  width: number
  height: number
  columnGap: number
  codeSide: number
  titleLineCount: number
}

const MM = 72 / 25.4
const COLUMN_COUNT = 3
// At least four modules of the code, which scanners need as its quiet zone.
const PADDING = 7

/** Avery L7160 and 5160. */
const SHEET_FORMATS: Record<PageSize, SheetFormat> = {
  A4: { rowCount: 7, width: 63.5 * MM, height: 38.1 * MM, columnGap: 2.54 * MM, codeSide: 76, titleLineCount: 4 },
  LETTER: { rowCount: 10, width: 189, height: 72, columnGap: 9, codeSide: 58, titleLineCount: 2 },
}

const TITLE_STYLE: TextStyle = { size: 9, lineHeight: 11.5, color: COLORS.text, isBold: true }
const SUBTITLE_STYLE: TextStyle = { size: 8.5, lineHeight: 11, color: COLORS.text }
const FOOTNOTE_STYLE: TextStyle = { size: 6.5, lineHeight: 13, color: COLORS.secondaryText }

/** Wraps `text` to at most `maxLineCount` lines, and ends a shortened text with an ellipsis. */
const clampText = (document: PdfDocument, text: StyledText, width: number, maxLineCount: number): StyledText[] => {
  const lines = wrapText(document, text, width).filter((line) => line.text)
  return lines
    .slice(0, maxLineCount)
    .map((line, index) =>
      index === maxLineCount - 1 && lines.length > maxLineCount
        ? { ...line, text: line.text.replace(/.$/u, '…') }
        : line,
    )
}

/** Fills the modules as one vector path, which prints without seams at any resolution. */
const drawQrCode = (document: PdfDocument, url: string, left: number, top: number, side: number): void => {
  const { size, data } = QRCode.create(url, { errorCorrectionLevel: 'M' }).modules
  document
    .save()
    .translate(left, top)
    .scale(side / size)
  for (let row = 0; row < size; row++) {
    for (const { index, 0: darkRun } of data
      .subarray(row * size, (row + 1) * size)
      .join('')
      .matchAll(/1+/g)) {
      document.rect(index, row, darkRun.length, 1)
    }
  }
  document.fill('black').restore()
}

const drawLabel = (
  document: PdfDocument,
  label: Label,
  { width, height, codeSide, titleLineCount }: SheetFormat,
  left: number,
  top: number,
): void => {
  const textWidth = width - codeSide - 3 * PADDING
  const texts = [
    ...clampText(document, { text: label.title, style: TITLE_STYLE }, textWidth, titleLineCount),
    ...clampText(document, { text: label.subtitle, style: SUBTITLE_STYLE }, textWidth, 2),
    ...clampText(document, { text: label.footnote, style: FOOTNOTE_STYLE }, textWidth, 1),
  ]
  drawQrCode(document, label.url, left + PADDING, top + (height - codeSide) / 2, codeSide)
  drawLines(
    document,
    { left: left + codeSide + 2 * PADDING, width: textWidth, texts },
    top + (height - sumLineHeights(texts)) / 2,
  )
}

export const renderLabelSheets = ({ labels, ...metadata }: LabelSheetsDefinition): Promise<Uint8Array> =>
  renderDocument(metadata, async (document) => {
    const format = SHEET_FORMATS[metadata.pageSize]
    const { rowCount, width, height, columnGap } = format
    for (const [index, label] of labels.entries()) {
      const column = index % COLUMN_COUNT
      const row = Math.floor(index / COLUMN_COUNT) % rowCount
      if (column === 0 && row === 0) {
        document.addPage()
      }
      const left = (document.page.width + columnGap) / 2 + (column - COLUMN_COUNT / 2) * (width + columnGap)
      drawLabel(document, label, format, left, document.page.height / 2 + (row - rowCount / 2) * height)
      // Encoding takes milliseconds per code, so other tasks run in between.
      await setImmediate()
    }
  })
