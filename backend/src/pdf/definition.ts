import type { Language } from '@rentlark/lang'

export type PageSize = 'A4' | 'LETTER'

export interface LabelledValue {
  label: string
  value: string
}

export interface Party {
  label: string
  name: string
  /** Empty entries are skipped. */
  lines: (string | null | undefined)[]
}

export interface TableColumn {
  heading: string
  /** A flexible column takes the remaining width. Any other is as wide as its content. */
  isFlexible?: boolean
  align?: 'right'
}

export type TableCell = string | { text: string; secondaryText?: string | null } | { isCheckbox: true }

/** One part of a document. All text is translated and formatted. */
export type Block =
  | { type: 'header'; title: string; businessName: string; logo: Uint8Array | null; details: LabelledValue[] }
  | { type: 'parties'; parties: Party[] }
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string; isSecondary?: boolean }
  | { type: 'table'; columns: TableColumn[]; rows: TableCell[][] }
  | { type: 'totals'; rows: (LabelledValue & { isTotal?: boolean })[] }
  /** `path` is SVG path data, in a box of `width` by `height`. */
  | { type: 'signature'; path: string; width: number; height: number; caption: string }

export interface PdfMetadata {
  /** Also the file's name. */
  title: string
  language: Language
  pageSize: PageSize
  /** Epoch milliseconds. Equal input gives equal bytes. */
  createdAt: number
}

export interface DocumentDefinition extends PdfMetadata {
  /** Shown on each page, beside the page number. */
  footer: string
  watermark?: string
  blocks: Block[]
}

export interface Label {
  url: string
  title: string
  subtitle: string
  footnote: string
}

export interface LabelSheetsDefinition extends PdfMetadata {
  labels: Label[]
}

export interface PdfFile {
  fileName: string
  content: Buffer
}
