import { randomUUID } from 'node:crypto'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, describe, expect, test } from '@jest/globals'
import type { ImportOptions, ImportResource } from '@rentlark/contract'
import { strToU8, unzipSync, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import writeExcelFile from 'write-excel-file/node'
import type { BusinessContext } from '../src/context'
import { readTable } from '../src/import/table'

const uploadDirectory = await mkdtemp(join(tmpdir(), 'rentlark-import-'))

afterAll(() => rm(uploadDirectory, { recursive: true }))

const readContent = async (
  resource: ImportResource,
  content: string | Uint8Array,
  options: ImportOptions = {},
  currency = 'EUR',
  timeZone = 'Europe/Berlin',
) => {
  const filePath = join(uploadDirectory, randomUUID())
  await writeFile(filePath, content)
  const context = {
    business: { currency, timeZone, industryAddon: 'vehicles' },
    today: '2031-01-15',
  } as BusinessContext
  return readTable(context, { resource, filePath, options })
}

const readValues = async (...parameters: Parameters<typeof readContent>) => {
  const { rows, issues } = await readContent(...parameters)
  issues.assertEmpty()
  return rows.map(({ values }) => values)
}

const readIssues = async (...parameters: Parameters<typeof readContent>) =>
  (await readContent(...parameters)).issues
    .listFirstIssues()
    .map(({ row, columnLetter, reason, code }) => [row, columnLetter, reason ?? code])

const SAMPLE = 'Name;Category;Daily rate\nDrill;Tools;12,50\nRüttelplatte groß;Geräte;1.234,00 €\n'
const SAMPLE_VALUES = [
  { name: 'Drill', category: 'Tools', dailyRate: 1250 },
  { name: 'Rüttelplatte groß', category: 'Geräte', dailyRate: 123_400 },
]

describe('CSV files', () => {
  test.each<[string, string | Uint8Array]>([
    ['semicolons', SAMPLE],
    ['a byte order mark', `\ufeff${SAMPLE}`],
    ['commas and quotes', 'name,category,daily_rate\n"Drill",Tools,12.5\nRüttelplatte groß,Geräte,"€1,234.00"'],
    ['tabs in UTF-16', iconv.encode(SAMPLE.replaceAll(';', '\t'), 'utf-16le', { addBOM: true })],
    ['big-endian UTF-16', iconv.encode(SAMPLE, 'utf-16be', { addBOM: true })],
    ['Windows-1252', iconv.encode(SAMPLE, 'windows-1252')],
    ['mixed line ends', SAMPLE.replace('\n', '\r').replace('\n', '\r\n')],
    ['a title and empty rows', `sep=;\nPrice list, spring, 2031\n\n;;\n${SAMPLE.replaceAll('\n', '\n;;\n \n')}`],
    [
      'stray spaces and empty columns',
      SAMPLE.replaceAll(';', ' ;\u00a0')
        .replace(/^(?=.)/gm, ';')
        .replaceAll('\n', ';;\n'),
    ],
    ['rulings', SAMPLE.replaceAll('\n', '\n----;----;====\n')],
    ['a repeated header', SAMPLE.replace('Rüttel', 'Name;Category;Daily rate\nRüttel')],
    ['synonyms in another case', SAMPLE.replace(/.*/, 'PRODUCT_NAME;product group;Price per day (EUR)')],
    ['German headers', SAMPLE.replace(/.*/, 'Bezeichnung;Warengruppe;Tagespreis in €')],
  ])('reads a file with %s as the clean one', async (_variant, content) => {
    expect(await readValues('items', content)).toEqual(SAMPLE_VALUES)
  })

  test.each([
    'Zoë',
    'Søren',
    'Van £45',
    'Drill 12 €',
    'Scie à eau',
    'Anna Kowalska\nPiotr Nowak\nHélène',
    'the van and the café',
  ])('reads the few non-ASCII characters of %j in UTF-8, UTF-16 and Windows-1252', async (names) => {
    for (const encoding of ['utf-8', 'utf-16le', 'windows-1252']) {
      expect(await readValues('clients', iconv.encode(`Name\n${names}`, encoding))).toEqual(
        names.split('\n').map((name) => ({ name })),
      )
    }
  })

  test.each([
    ['windows-1250', 'Europe/Prague', 'Jiří Dvořák'],
    ['windows-1254', 'Europe/Istanbul', 'Ayşe Yılmaz'],
    ['windows-1251', 'Europe/Sofia', 'Иван'],
    ['windows-1251', 'UTC', 'Строительная компания Петрова'],
    ['shift_jis', 'Asia/Tokyo', '山田太郎'],
    ['utf-8', 'Europe/Warsaw', 'Łukasz'],
  ])('reads %s for a business in %s', async (encoding, timeZone, name) => {
    expect(await readValues('clients', iconv.encode(`Name\n${name}`, encoding), {}, 'EUR', timeZone)).toEqual([
      { name },
    ])
  })

  test('refuses a cell that the encoding cannot decode', async () => {
    expect(await readIssues('clients', iconv.encode('Name\nMüller', 'windows-1252'), { encoding: 'UTF-8' })).toEqual([
      [2, 'A', 'undecodable_text'],
    ])
  })

  test('decodes with the selected encoding', async () => {
    expect(
      await readValues('clients', iconv.encode('Name\nИван', 'windows-1251'), { encoding: 'windows-1251' }),
    ).toEqual([{ name: 'Иван' }])
  })

  test('counts title rows and empty rows, and a cell with line breaks once', async () => {
    expect(await readIssues('items', 'Stock\n\nName,Category,Rate\n"Two\nlines",Tools,1\n\nSaw,Tools,cheap')).toEqual([
      [6, 'C', 'invalid_number'],
    ])
  })

  test('refuses a row that an unquoted decimal comma splits', async () => {
    expect(await readIssues('items', 'Name,Category,Rate\nDrill,Tools,12,50')).toEqual([[2, 'D', 'extra_cells']])
  })

  test('refuses an unclosed quote instead of swallowing the following rows', async () => {
    await expect(readContent('clients', 'Name,Phone\nAnna,"555\nBen,556')).rejects.toMatchObject({
      details: { issues: [{ row: 2, column: 'B', reason: 'unclosed_quote' }] },
    })
  })

  test('refuses the error of a formula as text', async () => {
    expect(await readIssues('clients', 'Name\n#REF!')).toEqual([[2, 'A', 'formula_error']])
  })

  test('removes the formula guard and keeps other apostrophes', async () => {
    expect(await readValues('clients', "Name,Phone\n't Hooft,'+31 20 555\n''=A1,n/a")).toEqual([
      { name: "'t Hooft", phone: '+31 20 555' },
      { name: "'=A1" },
    ])
  })
})

describe('mapping', () => {
  test('names each missing required column, and each repeated header', async () => {
    expect(await readIssues('items', 'Name,Price,Price\nDrill,1,2')).toEqual([
      [1, 'C', 'duplicate_column'],
      [1, undefined, 'missing_column'],
    ])
  })

  test('applies a changed mapping and one value for all rows', async () => {
    const options = { mapping: { A: 'name', B: null, C: 'dailyRate' }, defaults: { category: 'Tools' } }

    expect(await readValues('items', 'Thing,Price,Tariff\nDrill,900,12', options)).toEqual([
      { name: 'Drill', category: 'Tools', dailyRate: 1200 },
    ])
  })

  test('reads values by their names in any language', async () => {
    expect(
      await readValues('items', 'Name;Typ;Preis;Status;Kraftstoff;km-Stand\nVan;Vans;5;IN WARTUNG;Benzin;45 000 km'),
    ).toMatchObject([{ status: 'maintenance', 'attrs.fuelType': 'petrol', 'attrs.odometer': 45_000 }])
  })
})

describe('amounts', () => {
  const buildFile = (cells: string[]) =>
    ['Name;Category;Rate', ...cells.map((cell) => `Drill;Tools;${cell}`)].join('\n')

  test.each<[string, string[], number[]]>([
    ['EUR', ['19.99', '0.1', '5', '1,234.50'], [1999, 10, 500, 123_450]],
    ['EUR', ['1.234', '12,5'], [123_400, 1250]],
    ['EUR', ['1,200', '1,000,000'], [120_000, 100_000_000]],
    ['EUR', ['1 234,5', '12,– €', 'EUR 7', '8 Euro', "1'000"], [123_450, 1200, 700, 800, 100_000]],
    ['USD', ['$ 12.50', 'US$3', '4 usd'], [1250, 300, 400]],
    ['USD', ['4.950E+01', '1,18050e3'], [4950, 118_050]],
    ['JPY', ['¥5,000', '１２００'], [5000, 1200]],
    ['BHD', ['1.250', '0.125'], [1250, 125]],
  ])('reads %s %j', async (currency, cells, expectedAmounts) => {
    expect((await readValues('items', buildFile(cells), {}, currency)).map(({ dailyRate }) => dailyRate)).toEqual(
      expectedAmounts,
    )
  })

  test.each(['-5', '(5)', '1.2345', '5k', '12 USD', '1.23E+11', '10-20', '1.2.3'])('refuses %s', async (cell) => {
    expect(await readIssues('items', buildFile([cell]))).toEqual([[2, 'C', 'invalid_number']])
  })

  test('asks where a column fits both separators, and takes the answer', async () => {
    const content = buildFile(['40', '1.200'])

    expect(await readIssues('items', content)).toEqual([[3, 'C', 'ambiguous_format']])
    expect(await readValues('items', content, { formats: { dailyRate: 'decimal_comma' } })).toMatchObject([
      { dailyRate: 4000 },
      { dailyRate: 120_000 },
    ])
  })
})

describe('dates', () => {
  const buildFile = (cells: string[]) =>
    ['Client;Item;Start;End', ...cells.map((cell) => `Anna;Van;${cell};2032-01-01`)].join('\n')
  const readStarts = async (cells: string[], options?: ImportOptions) =>
    (await readValues('bookings', buildFile(cells), options)).map(({ start }) => start)

  test.each([
    '2031-03-04',
    '2031/3/4',
    '20310304',
    '2031-03-04T23:30:00-08:00',
    '04.03.2031',
    '4.3.31 09:30',
    '4-Mar-31',
    'March 4th, 2031',
    'Tue, 4 Mar 2031 at 9:30 AM',
    '4. März 2031',
    '04. Mrz 31',
    '4 mars 2031',
    '4 de março de 2031',
    '2031年3月4日',
    '47911',
  ])('reads %s', async (cell) => {
    expect(await readStarts([cell])).toEqual(['2031-03-04'])
  })

  test('tells French months and weekdays with the same first letters apart', async () => {
    expect(await readStarts(['mar. 3 juin 2031', '1er juil. 2031'])).toEqual(['2031-06-03', '2031-07-01'])
  })

  test('decides the day-month order from the whole column', async () => {
    expect(await readStarts(['03/04/2031', '25/04/2031'])).toEqual(['2031-04-03', '2031-04-25'])
    expect(await readStarts(['3/4/31', '4/25/31'])).toEqual(['2031-03-04', '2031-04-25'])
  })

  test('asks where a column fits both orders, and takes the answer', async () => {
    expect(await readIssues('bookings', buildFile(['03/03/2031', '03/04/2031']))).toEqual([
      [3, 'C', 'ambiguous_format'],
    ])
    expect(await readStarts(['03/04/2031'], { formats: { start: 'month_first' } })).toEqual(['2031-03-04'])
  })

  test('refuses a column that has both orders, and dates that do not exist', async () => {
    expect(
      await readIssues('bookings', buildFile(['25/04/2031', '04/25/2031', '2031-02-29', 'March 2031', '1899-12-31'])),
    ).toEqual([3, 4, 5, 6].map((row) => [row, 'C', 'invalid_date']))
  })

  test('puts a two-digit year of birth in the past', async () => {
    expect(await readValues('clients', 'Name;DOB\nAnna;31.01.45\nBen;31.01.05')).toMatchObject([
      { dateOfBirth: '1945-01-31' },
      { dateOfBirth: '2005-01-31' },
    ])
  })
})

describe('workbooks', () => {
  const createDateCell = (instant: string, format = 'dd/mm/yyyy') => ({ value: new Date(instant), format })

  const createWorkbook = () =>
    writeExcelFile([
      { sheet: 'Notes', data: [['Read me first']] },
      {
        sheet: 'Hires',
        data: [
          ['Hires 2031'],
          [],
          ['Customer', 'SKU', 'From', 'To', 'Price', 'Pickup time', 'Auto renew'],
          [
            'Anna',
            1042,
            createDateCell('2031-03-04'),
            createDateCell('2031-04-05T17:00Z'),
            0.1 + 0.2,
            createDateCell('1899-12-30T09:30Z', 'hh:mm'),
            true,
          ],
        ],
      },
    ]).toBuffer()

  const replaceSheet = async (sheetData: string) =>
    zipSync(
      {
        ...unzipSync(await createWorkbook()),
        'xl/worksheets/sheet2.xml': strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`),
      },
      { level: 1 },
    )

  test("reads Excel's own cells from the sheet that has the columns", async () => {
    const { name, sheetNames, rows } = await readContent('bookings', await createWorkbook())

    expect([name, sheetNames]).toEqual(['Hires', ['Notes', 'Hires']])
    expect(rows).toMatchObject([
      {
        number: 4,
        values: {
          client: 'Anna',
          item: '1042',
          start: '2031-03-04',
          end: '2031-04-05',
          price: 30,
          pickupTime: '09:30',
          autoRenew: true,
        },
      },
    ])
  })

  test('refuses error cells and uncalculated formulas, except in a column that is not imported', async () => {
    const headerCells = ['Name', 'Phone', 'DOB', 'Email', 'Address', 'Lookup'].map(
      (header, index) => `<c r="${'ABCDEF'[index]}1" t="str"><v>${header}</v></c>`,
    )
    const content = await replaceSheet(`<row r="1">${headerCells.join('')}</row><row r="2">
      <c r="A2" t="inlineStr"><is><t>Zoë t="e"</t></is></c>
      <c r="B2" t="e"><f>VLOOKUP(A2,X:Y,2,0)</f><v>#N/A</v></c>
      <c r="C2" s="1" t="e"><v>#REF!</v></c>
      <c r="D2"><f>X2</f><v /></c>
      <c r="E2" t="str"><f>""</f><v></v></c>
      <c r="F2" t="e"><v>#DIV/0!</v></c></row>`)

    expect(await readIssues('clients', content)).toEqual(['D', 'B', 'C'].map((letter) => [2, letter, 'formula_error']))
    expect((await readContent('clients', content)).rows[0]?.values).toEqual({ name: 'Zoë t="e"' })
  })

  test.each<[string, () => string, string]>([
    ['size', () => ' '.repeat(101 * 2 ** 20), 'workbook_too_large'],
    ['grid', () => '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', 'workbook_too_large'],
    [
      'row count',
      () =>
        Array.from(
          { length: 101_000 },
          (_, index) => `<row r="${index + 1}"><c r="A${index + 1}"><v>1</v></c></row>`,
        ).join(''),
      'too_many_rows',
    ],
  ])(
    'refuses a small workbook whose unpacked %s is past the limit',
    async (_limit, buildSheetData, reason) => {
      await expect(readContent('bookings', await replaceSheet(buildSheetData()))).rejects.toMatchObject({
        status: 413,
        details: { reason },
      })
    },
    60_000,
  )

  test('refuses a truncated workbook, an XLS file and other binary content', async () => {
    const workbook = await createWorkbook()

    for (const content of [
      workbook.subarray(0, workbook.length / 2),
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      Buffer.alloc(500, 1),
    ]) {
      await expect(readContent('items', content)).rejects.toMatchObject({ status: 415 })
    }
  })
})

test('accepts 100,000 rows and refuses one more', async () => {
  expect((await readContent('clients', `Name\n${'Anna\n\n'.repeat(100_000)}`)).rows.length).toBe(100_000)
  await expect(readContent('clients', `Name\n${'Anna\n'.repeat(100_001)}`)).rejects.toMatchObject({
    status: 413,
    details: { reason: 'too_many_rows', limit: 100_000 },
  })
}, 60_000)
