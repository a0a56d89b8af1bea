import { buildFileName } from '@rentlark/contract'
import type { Context } from '../context'
import type { Block, DocumentDefinition, LabelSheetsDefinition, PageSize, PdfFile, PdfMetadata } from './definition'

export type * from './definition'

const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN']

export const getPageSize = (currency: string): PageSize => (LETTER_CURRENCIES.includes(currency) ? 'LETTER' : 'A4')

/** Returns a heading with its paragraph, or nothing if `text` is empty. */
export const buildTextSection = (heading: string, text: string): Block[] =>
  text
    ? [
        { type: 'heading', text: heading },
        { type: 'paragraph', text },
      ]
    : []

const createPdfFile = ({ title }: PdfMetadata, content: Uint8Array): PdfFile => ({
  fileName: buildFileName(title, 'application/pdf'),
  content: Buffer.from(content),
})

export const renderPdf = async ({ workers }: Context, definition: DocumentDefinition): Promise<PdfFile> =>
  createPdfFile(definition, await workers.rendering.runTask('renderPages', definition))

export const renderLabelPdf = async ({ workers }: Context, definition: LabelSheetsDefinition): Promise<PdfFile> =>
  createPdfFile(definition, await workers.rendering.runTask('renderLabelSheets', definition))
