import chardet from 'chardet'

const SAMPLE_LENGTH = 65_536
const MAX_ASCII_BYTE = 0x7f
/** chardet gives up to 20 of 100 for a chance match in a short file. */
const MIN_CONFIDENCE = 25

/** chardet tells these from other code pages by their letters. It ranks the Latin ones by the ASCII text, which they share. */
const NON_LATIN_CODE_PAGES = ['windows-1251', 'windows-1253', 'ISO-8859-7', 'Shift_JIS']

/** The cities of the time zones whose Windows code page is not windows-1252. */
const CITIES_BY_CODE_PAGE = {
  'windows-1250': /\/(Bratislava|Bucharest|Budapest|Ljubljana|Prague|Sarajevo|Tirane|Warsaw|Zagreb|Belgrade)$/,
  'windows-1251': /\/(Almaty|Kiev|Kyiv|Minsk|Moscow|Skopje|Sofia)$/,
  'windows-1253': /\/(Athens|Nicosia)$/,
  'windows-1254': /\/(Baku|Istanbul)$/,
  'windows-1255': /\/Jerusalem$/,
  'windows-1256': /\/(Amman|Baghdad|Bahrain|Cairo|Dubai|Kuwait|Muscat|Qatar|Riyadh|Tehran)$/,
  'windows-1257': /\/(Riga|Tallinn|Vilnius)$/,
  'windows-874': /\/Bangkok$/,
  Shift_JIS: /\/Tokyo$/,
  GB18030: /\/Shanghai$/,
  Big5: /\/(Hong_Kong|Taipei)$/,
  'EUC-KR': /\/Seoul$/,
}

const getRegionalCodePage = (timeZone: string): string =>
  Object.entries(CITIES_BY_CODE_PAGE).find(([, cities]) => cities.test(timeZone))?.[0] ?? 'windows-1252'

/** chardet takes about a second per megabyte, so it gets the part around the first byte that is not ASCII. */
const sampleContent = (content: Uint8Array): Uint8Array => {
  const start = Math.max(0, content.findIndex((byte) => byte > MAX_ASCII_BYTE) - SAMPLE_LENGTH / 64)
  // An odd offset would swap the byte order of UTF-16.
  return content.subarray(start - (start % 2), start + SAMPLE_LENGTH)
}

/** Limits chardet's candidates to what spreadsheet programs save: Unicode, or the code page of the computer's region. */
export const selectEncoding = (content: Uint8Array, timeZone: string): string => {
  const candidates = chardet
    .analyse(sampleContent(content))
    .flatMap(({ name, confidence }) => (confidence >= MIN_CONFIDENCE ? name : []))
  return (
    candidates.find((name) => name.startsWith('UTF-')) ??
    NON_LATIN_CODE_PAGES.find((name) => name === candidates[0]) ??
    getRegionalCodePage(timeZone)
  )
}
