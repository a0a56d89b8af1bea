import type { Block } from '../definition'
import {
  addMarginTop,
  decorateBox,
  drawLines,
  drawRule,
  keepTogether,
  layOutColumns,
  type Box,
  type Frame,
} from './boxes'
import { layOutTable } from './table'
import { measureText, wrapText, type StyledText } from './text'
import { COLORS, STYLES } from './theme'

type LayOutBlock<Type extends Block['type']> = (frame: Frame, block: Extract<Block, { type: Type }>) => Box[]

const GRID_GAP = 16
const DETAIL_COLUMN_COUNT = 4
const SECTION_GAP = 22
const LOGO_BOX: [number, number] = [170, 44]
const SIGNATURE_BOX = { width: 240, height: 80 }

/** Lays out `cells` in one row of `columnCount` equal columns. */
const layOutGridRow = ({ document, left, width }: Frame, columnCount: number, cells: StyledText[][]): Box[] => {
  const pitch = (width + GRID_GAP) / columnCount
  return layOutColumns(
    document,
    cells.map((texts, index) => ({ left: left + index * pitch, width: pitch - GRID_GAP, texts })),
  )
}

const layOutHeader: LayOutBlock<'header'> = (frame, { title, businessName, logo, details }) => {
  const { document, left, width } = frame
  const [logoWidth, logoHeight] = LOGO_BOX
  const brandWidth = logo ? logoWidth : width * 0.4
  const brandLeft = left + width - brandWidth
  // Moves the first line of the name down to the title's baseline.
  const brandOffset = { text: ' ', style: { ...STYLES.brand, lineHeight: 8.7 } }
  const titleBoxes = layOutColumns(document, [
    { left, width: width - brandWidth - GRID_GAP, texts: [{ text: title, style: STYLES.title }] },
    {
      left: brandLeft,
      width: brandWidth,
      align: 'right',
      texts: logo ? [] : [brandOffset, { text: businessName, style: STYLES.brand }],
    },
  ]).map((box) =>
    logo
      ? decorateBox({ ...box, height: Math.max(box.height, logoHeight) }, (top) =>
          document.image(Buffer.from(logo), brandLeft, top, { fit: LOGO_BOX, align: 'right' }),
        )
      : box,
  )
  const detailWidth = (width + GRID_GAP) / DETAIL_COLUMN_COUNT - GRID_GAP
  // A date range that needs two lines breaks at its dash, not inside a date.
  const breakRange = (text: string): string =>
    measureText(document, { text, style: STYLES.body }) > detailWidth ? text.replace(' – ', ' –\n') : text
  const cells = details.map(({ label, value }) => [
    { text: label, style: STYLES.caption },
    { text: breakRange(value), style: STYLES.body },
  ])
  const detailBoxes = Array.from({ length: Math.ceil(cells.length / DETAIL_COLUMN_COUNT) }, (_, index) =>
    addMarginTop(
      8,
      layOutGridRow(
        frame,
        DETAIL_COLUMN_COUNT,
        cells.slice(index * DETAIL_COLUMN_COUNT, (index + 1) * DETAIL_COLUMN_COUNT),
      ),
    ),
  )
  return [...titleBoxes, ...addMarginTop(16, detailBoxes.flat())]
}

const layOutParties: LayOutBlock<'parties'> = (frame, { parties }) =>
  layOutGridRow(
    frame,
    Math.max(2, parties.length),
    parties.map(({ label, name, lines }) => [
      { text: label, style: STYLES.caption },
      { text: name, style: STYLES.strong },
      ...lines.map((line) => ({ text: line ?? '', style: STYLES.body })),
    ]),
  )

/** A page break leaves at least two lines on either side. */
const layOutParagraph: LayOutBlock<'paragraph'> = ({ document, left, width }, { text, isSecondary }) =>
  wrapText(document, { text, style: isSecondary ? STYLES.caption : STYLES.body }, width).map((line, index, lines) => ({
    height: line.style.lineHeight,
    draw: (top) =>
      drawLines(document, { left, width, align: line.isRightToLeft ? 'right' : undefined, texts: [line] }, top),
    keepsWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
  }))

const layOutTotals: LayOutBlock<'totals'> = ({ document, left, width }, { rows }) => {
  const frame = { document, left: left + (width + GRID_GAP) / 2, width: (width - GRID_GAP) / 2 }
  return keepTogether(
    rows.flatMap(({ label, value, isTotal }, index) => {
      const style = isTotal ? STYLES.heading : STYLES.body
      const amount = { text: value, style }
      const boxes = layOutColumns(
        document,
        [
          { ...frame, width: frame.width - measureText(document, amount) - GRID_GAP, texts: [{ text: label, style }] },
          { ...frame, align: 'right', texts: [amount] },
        ],
        isTotal ? 5 : 2.5,
      )
      return isTotal && index > 0
        ? addMarginTop(
            3,
            boxes.map((box) => decorateBox(box, (top) => drawRule(frame, top, COLORS.text))),
          )
        : boxes
    }),
  )
}

const layOutSignature: LayOutBlock<'signature'> = ({ document, left }, { path, width, height, caption }) => {
  const frame = { document, left, width: SIGNATURE_BOX.width }
  const scale = Math.min(SIGNATURE_BOX.width / width, SIGNATURE_BOX.height / height)
  const drawSignature = (top: number): void => {
    document.save().translate(left, top).scale(scale)
    document
      .path(path)
      .lineWidth(1.2 / scale)
      .lineCap('round')
      .lineJoin('round')
      .stroke(COLORS.text)
      .restore()
    drawRule(frame, top + SIGNATURE_BOX.height, COLORS.text)
  }
  return keepTogether([
    { height: SIGNATURE_BOX.height + 4, draw: drawSignature },
    ...layOutColumns(document, [{ ...frame, texts: [{ text: caption, style: STYLES.caption }] }]),
  ])
}

const layOutBlock = (frame: Frame, block: Block): Box[] => {
  switch (block.type) {
    case 'header':
      return layOutHeader(frame, block)
    case 'parties':
      return layOutParties(frame, block)
    case 'heading':
      return layOutGridRow(frame, 1, [[{ text: block.text, style: STYLES.heading }]])
    case 'paragraph':
      return layOutParagraph(frame, block)
    case 'table':
      return layOutTable(frame, block)
    case 'totals':
      return layOutTotals(frame, block)
    case 'signature':
      return layOutSignature(frame, block)
  }
}

const getBlockGap = (previous: Block | undefined, { type }: Block): number => {
  if (previous?.type === 'heading') {
    return 3
  }
  return type === 'totals' || (type === 'paragraph' && previous?.type === 'paragraph') ? 7 : SECTION_GAP
}

/** A heading never ends a page, and neither totals nor a signature start one. */
export const layOutBlocks = (frame: Frame, blocks: Block[]): Box[] =>
  blocks.flatMap((block, index) => {
    const boxes = addMarginTop(getBlockGap(blocks[index - 1], block), layOutBlock(frame, block))
    const nextType = blocks[index + 1]?.type
    const keepsWithNext = block.type === 'heading' || nextType === 'totals' || nextType === 'signature'
    return boxes.map((box) => (box === boxes.at(-1) ? { ...box, keepsWithNext } : box))
  })
