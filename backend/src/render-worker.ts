import type * as jpeg from './media/jpeg'
import type * as labelSheets from './pdf/layout/label-sheets'
import type * as pages from './pdf/layout/pages'

// The entry point of the process that renders PDFs and images. It loads pdfkit and sharp when a task first needs them.

export const renderPages: typeof pages.renderPages = async (task) =>
  (await import('./pdf/layout/pages')).renderPages(task)

export const renderLabelSheets: typeof labelSheets.renderLabelSheets = async (task) =>
  (await import('./pdf/layout/label-sheets')).renderLabelSheets(task)

export const readJpegHeader: typeof jpeg.readJpegHeader = async (task) =>
  (await import('./media/jpeg')).readJpegHeader(task)

export const resizeJpeg: typeof jpeg.resizeJpeg = async (task) => (await import('./media/jpeg')).resizeJpeg(task)
