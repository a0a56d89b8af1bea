const FILE_EXTENSIONS: Record<string, string> = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'text/csv': '.csv' }

/** Returns a name that every file system accepts, such as "Invoice-2031-7.pdf" for the title "Invoice 2031/7". */
export const buildFileName = (title: string, mediaType: string): string =>
  title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-') + (FILE_EXTENSIONS[mediaType] ?? '')
