import { setImmediate } from 'node:timers/promises'
import { loadTranslator } from '@rentlark/lang'
import type { DocumentDefinition } from '../definition'
import { layOutBlocks } from './blocks'
import { layOutColumns, type Box, type Frame } from './boxes'
import { renderDocument, type PdfDocument } from './document'
import { drawText, measureText } from './text'
import { STYLES } from './theme'

interface PositionedBox {
  box: Box
  /** From the top margin. */
  offset: number
}

const MARGIN = 50
const FOOTER_HEIGHT = 20
const PAGE_NUMBER_WIDTH = 90

/** Returns the height from `boxes[index]` to the next position at which a page may break. */
const measureGroup = (boxes: Box[], index: number): number => {
  const box = boxes[index]
  return box ? (box.marginTop ?? 0) + box.height + (box.keepsWithNext ? measureGroup(boxes, index + 1) : 0) : 0
}

const paginateBoxes = (boxes: Box[], pageHeight: number): PositionedBox[][] => {
  const pages: PositionedBox[][] = []
  let offset = Infinity
  const appendBox = (box: Box): void => {
    pages.at(-1)?.push({ box, offset })
    offset += box.height
  }
  boxes.forEach((box, index) => {
    const groupHeight = measureGroup(boxes, index)
    const marginTop = box.marginTop ?? 0
    // A group that is taller than a page has to break.
    if (offset + (groupHeight > pageHeight ? marginTop + box.height : groupHeight) > pageHeight) {
      pages.push([])
      offset = 0
      if (box.repeatedHeader) {
        appendBox(box.repeatedHeader)
      }
    } else {
      offset += marginTop
    }
    appendBox(box)
  })
  return pages
}

const drawWatermark = (document: PdfDocument, text: string): void => {
  const line = { text: text.toUpperCase(), style: STYLES.watermark }
  document
    .save()
    .translate(document.page.width / 2, document.page.height / 2)
    .rotate(-30)
  drawText(document, line, -measureText(document, line) / 2, -line.style.lineHeight / 2)
  document.restore()
}

const drawFooter = ({ document, left, width }: Frame, footer: string, pageNumber: string): void =>
  layOutColumns(document, [
    { left, width: width - PAGE_NUMBER_WIDTH, texts: [{ text: footer, style: STYLES.caption }] },
    { left, width, align: 'right', texts: [{ text: pageNumber, style: STYLES.caption }] },
  ])[0]?.draw(document.page.height - MARGIN)

export const renderPages = async (definition: DocumentDefinition): Promise<Uint8Array> => {
  const { language, blocks, footer, watermark } = definition
  const { t } = await loadTranslator(language)
  return renderDocument(definition, async (document) => {
    const { width, height } = document.addPage().page
    const frame = { document, left: MARGIN, width: width - 2 * MARGIN }
    const pages = paginateBoxes(layOutBlocks(frame, blocks), height - 2 * MARGIN - FOOTER_HEIGHT)
    for (const [index, page] of pages.entries()) {
      if (index > 0) {
        // Lets other tasks run during a long document.
        await setImmediate()
        document.addPage()
      }
      if (watermark) {
        drawWatermark(document, watermark)
      }
      page.forEach(({ box, offset }) => box.draw(MARGIN + offset))
      drawFooter(frame, footer, t('pdf.pageNumber', { page: index + 1, pageCount: pages.length }))
    }
  })
}
