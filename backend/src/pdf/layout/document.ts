import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'
import type { PdfMetadata } from '../definition'

export type PdfDocument = PDFKit.PDFDocument

/** Returns the bytes of a document, whose pages `drawPages` adds. */
export const renderDocument = async (
  { title, language, pageSize, createdAt }: PdfMetadata,
  drawPages: (document: PdfDocument) => Promise<void>,
): Promise<Uint8Array> => {
  const document = new PDFDocument({
    size: pageSize,
    margin: 0,
    autoFirstPage: false,
    // An empty name keeps pdfkit from loading Helvetica.
    font: '',
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Rentlark', CreationDate: new Date(createdAt) },
  })
  await drawPages(document)
  document.end()
  return buffer(document)
}
