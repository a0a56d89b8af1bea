const MAX_LINE_BYTES = 74

const isContinuationByte = (byte = 0): boolean => byte >> 6 === 0b10

const foldLine = (line: string): string => {
  if (Buffer.byteLength(line) <= MAX_LINE_BYTES) {
    return line
  }
  const bytes = Buffer.from(line)
  const parts: string[] = []
  for (let start = 0, end; start < bytes.length; start = end) {
    end = start + MAX_LINE_BYTES
    while (isContinuationByte(bytes[end])) {
      end--
    }
    parts.push(bytes.toString('utf8', start, end))
  }
  return parts.join('\r\n ')
}

/** Folds long iCalendar lines. ical-generator's equivalent creates an encoder per character, which takes a second per feed. */
export const foldLines = (text: string): string => text.split('\r\n').map(foldLine).join('\r\n')
