import { buffer } from 'node:stream/consumers'
import { buildFileName } from '@rentlark/contract'
import PDFDocument from 'pdfkit'
import type { PdfFile, PdfMetadata } from '../definition'

export type PdfDocument = PDFKit.PDFDocument

/** Returns the file of a document, whose pages `drawPages` adds. */
export const renderDocument = async (
  { title, language, pageSize, createdAt }: PdfMetadata,
  drawPages: (document: PdfDocument) => Promise<void>,
): Promise<PdfFile> => {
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
  return { fileName: buildFileName(title, 'application/pdf'), content: await buffer(document) }
}
