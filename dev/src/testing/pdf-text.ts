/** Returns the text of each page of a PDF, with every run of white space as one space. */
export const extractPdfPages = async (content: ArrayBuffer | Uint8Array): Promise<string[]> => {
  const { extractText } = await import('unpdf')
  // The parser takes ownership of its input, so it gets a copy.
  const { text } = await extractText(new Uint8Array(content).slice())
  return text.map((page) => page.replace(/\s+/g, ' '))
}

export const extractPdfText = async (content: ArrayBuffer | Uint8Array): Promise<string> =>
  (await extractPdfPages(content)).join(' ')
