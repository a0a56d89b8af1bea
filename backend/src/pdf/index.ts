import type { Block, DocumentDefinition, PageSize, PdfFile } from './definition'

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

/** pdfkit and the fonts load with the first document, so a server that renders none does not hold them. */
export const renderPdf = async (definition: DocumentDefinition): Promise<PdfFile> =>
  (await import('./layout/pages')).renderPages(definition)
