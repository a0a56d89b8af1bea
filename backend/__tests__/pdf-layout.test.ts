import { expect, test } from '@jest/globals'
import { extractPdfPages } from '@rentlark/dev/testing'
import { createAmountFormatter, CURRENCY_CODES } from '@rentlark/domain'
import { LANGUAGES } from '@rentlark/lang'
import { getDocumentProxy } from 'unpdf'
import { getBusinessLocale } from '../src/formatters'
import type { Block } from '../src/pdf'
import { splitIntoRuns } from '../src/pdf/layout/fonts'
import { renderPages } from '../src/pdf/layout/pages'
import { isParagraphRightToLeft, prepareShaping, reorderLine } from '../src/pdf/layout/scripts'

const A4_RIGHT_MARGIN = 545.28

const renderBlocks = (...blocks: Block[]) =>
  renderPages({ title: 'Test', language: 'en', pageSize: 'A4', createdAt: 0, footer: '', blocks })

/** Returns the extent of each text run on the first page, without the page number. */
const listRuns = async (content: Uint8Array) => {
  const page = await (await getDocumentProxy(new Uint8Array(content))).getPage(1)
  return (await page.getTextContent()).items
    .flatMap((item) =>
      'str' in item && item.str.trim()
        ? { text: item.str, right: item.transform[4] + item.width, baseline: item.transform[5] }
        : [],
    )
    .slice(0, -1)
}

test('prints Latin, Cyrillic, Chinese and Japanese as text, whatever an earlier document printed', async () => {
  // Cyrillic and accented letters are composed of Latin glyphs, which documents share through the parsed font.
  for (const text of ['АВЕК é Ż', 'ABEK e Z', 'Łukasz Nguyễn Иванов 王小明 髙橋さくら カメラ office']) {
    const [page] = await extractPdfPages(await renderBlocks({ type: 'paragraph', text }))
    expect(page).toBe(`${text} Page 1 of 1`)
  }
})

test.each([
  ['محمد عبد', 'IBMPlexSansArabic', ['عبد', 'محمد']],
  ['דוד לוי', 'NotoSansHebrew', ['לוי', 'דוד']],
  ['김 민준', 'NotoSansKR', ['김', '민준']],
  ['สมชาย', 'NotoSansThai', ['สมชาย']],
])('prints %s in %s alone, from left to right as %j', async (text, expectedFont, expectedWords) => {
  const content = await renderBlocks({ type: 'paragraph', text })

  const fonts = Buffer.from(content)
    .toString('latin1')
    .match(/(?<=\/FontName \/[A-Z]{6}\+)\w+/g)
  expect(await extractPdfPages(content)).toEqual([`${expectedWords.join(' ')} Page 1 of 1`])
  expect(new Set(fonts)).toEqual(new Set([expectedFont, 'NotoSans']))
})

test.each([
  ['רחוב הרצל 12 (ב)', ['(', 'ב', ') 12 ', 'הרצל', ' ', 'רחוב']],
  ['Signed by محمد علي today', ['Signed by ', 'علي', ' ', 'محمد', ' today']],
  ['كرسي · 3 days', ['كرسي', ' · 3 days']],
  ['B-12/शर्मा', ['B-12/', 'शर्मा']],
])('shapes %s from left to right as %j', (line, expected) => {
  const runs = splitIntoRuns(reorderLine(line, isParagraphRightToLeft(line))).flatMap(prepareShaping)

  expect(runs.map(({ text }) => text)).toEqual(expected)
})

test('has a glyph for every character of every currency, and for a narrow no-break space', () => {
  const amounts = LANGUAGES.flatMap((language) =>
    CURRENCY_CODES.map((code) => createAmountFormatter(code, getBusinessLocale(code, language))(-123_456)),
  )

  expect(
    [...amounts, '9:00\u202FAM'].filter((text) => splitIntoRuns(text).some((run) => run.text.includes('\uFFFD'))),
  ).toEqual([])
})

test('right-aligns a line of two fonts on one baseline', async () => {
  const runs = await listRuns(
    await renderBlocks({ type: 'totals', rows: [{ label: '', value: 'Total 合計 ¥5,000', isTotal: true }] }),
  )

  expect(runs.map(({ text }) => text.trim())).toEqual(['Total', '合計', '¥5,000'])
  expect(new Set(runs.map(({ baseline }) => baseline)).size).toBe(1)
  expect(runs.at(-1)?.right).toBeCloseTo(A4_RIGHT_MARGIN, 0)
})

test('wraps text with no spaces inside the margins, and loses no character', async () => {
  const text = `${'W'.repeat(150)}${'東京レンタル株式会社'.repeat(12)}${'Ж'.repeat(150)}`
  const runs = await listRuns(await renderBlocks({ type: 'paragraph', text }))

  expect(runs.map((run) => run.text).join('')).toBe(text)
  expect(Math.max(...runs.map(({ right }) => right))).toBeLessThan(A4_RIGHT_MARGIN + 1)
})

test('continues a cell that is taller than a page', async () => {
  const lines = Array.from({ length: 120 }, (_, index) => `line${index}`)
  const pages = await extractPdfPages(
    await renderBlocks({ type: 'parties', parties: [{ label: 'From', name: 'Name', lines: [lines.join('\n')] }] }),
  )

  expect(pages).toHaveLength(3)
  expect(pages.join(' ').match(/line\d+/g)).toEqual(lines)
})
