import { describe, expect, test } from '@jest/globals'
import {
  createBooking,
  createIssuedInvoice,
  createManager,
  createTestBusiness,
  extractPdfText,
} from '@rentlark/dev/testing'
import { LANGUAGE_DEFINITIONS, LANGUAGES, type Language } from '@rentlark/lang'
import { getFormatter } from '../src/formatters'
import { splitIntoRuns } from '../src/pdf/layout/fonts'
import { createFile } from './support/imports'
import { setUpServer } from './support/server'

const server = setUpServer()

test.each([
  {
    language: 'fr',
    currency: 'EUR',
    subject: /^Facture \S+0001 émise$/,
    message: 'Vous avez une nouvelle facture.',
    pdfPattern:
      /^Facture \S+0001.*3 jours × 50,00 €.*Veuillez régler 150,00 € au plus tard le 15 mars 2131.*Page 1 sur 1$/,
    fontName: 'NotoSans-Regular',
  },
  {
    language: 'ja',
    currency: 'JPY',
    subject: /^請求書.*0001/,
    message: '新しい請求書が届いています。',
    pdfPattern: /^請求書.*Transit van.*[¥￥] ?15,000.*2131 ?年 ?3 ?月 ?15 ?日/,
    fontName: 'NotoSansJP-Regular',
  },
] as const)(
  'mails an invoice and its PDF in $language',
  async ({ language, currency, subject, message, pdfPattern, fontName }) => {
    const business = await createTestBusiness(server, { currency })
    await business.client.updateAccount({ body: { language } })
    const { id: bookingId } = await createBooking(business)

    await createIssuedInvoice(business.manager, { bookingId, dueDate: '2131-03-15' })

    const { text, html, attachments } = await server.takeMail(business.client.user.email, subject)
    const { content } = attachments[0]!
    expect(text).toContain(message)
    expect(html).toContain(`lang="${language}"`)
    expect(await extractPdfText(content)).toMatch(pdfPattern)
    expect(content.includes(fontName)).toBe(true)
  },
)

test.each<[Language, string, string]>([
  ['en', 'USD', 'Mar 5, 2131 $12,345.67'],
  ['en', 'GBP', '5 Mar 2131 £12,345.67'],
  ['en', 'EUR', '5 Mar 2131 €12,345.67'],
  ['es', 'MXN', '5 mar 2131 $12,345.67'],
  ['de', 'GBP', '5. März 2131 12.345,67\u00A0£'],
])("formats %s in the variant of %s's country", (language, currency, expected) => {
  const { formatDate, formatAmount } = getFormatter(currency, language)

  expect(`${formatDate('2131-03-05')} ${formatAmount(1_234_567)}`).toBe(expected)
})

test.each(LANGUAGES)('has a PDF glyph for each character of the %s messages', async (language) => {
  const characters = new Set(JSON.stringify(await LANGUAGE_DEFINITIONS[language].messageLoaders.all()))

  expect([...characters].filter((character) => splitIntoRuns(character, { language })[0]?.text !== character)).toEqual(
    [],
  )
})

describe('import templates', () => {
  const listMappedFields = async (language: Language) => {
    const manager = await createManager(server, { industryAddon: 'vehicles' }, { language })
    const fields = []
    for (const resource of ['items', 'clients', 'bookings'] as const) {
      const file = createFile(await manager.getImportTemplate({ query: { resource } }))
      const { columns } = await manager.previewImport({ file, query: { resource } })
      fields.push(...columns.map(({ field }) => field))
    }
    return fields
  }
  let expectedFields: unknown[] | undefined

  test.each(LANGUAGES.filter((language) => language !== 'en'))(
    'map to the same fields in %s as in English',
    async (language) => {
      expectedFields ??= await listMappedFields('en')

      expect(expectedFields.every(Boolean)).toBe(true)
      expect(await listMappedFields(language)).toEqual(expectedFields)
    },
  )
})

test.each([
  ['Nombre;Apellidos', ['firstName', 'name']],
  ['Cognome;Nome', ['name', 'firstName']],
  ['Prénom;Nom', ['firstName', 'name']],
  ['Nome;Celular', ['name', 'phone']],
])('maps the client headers %s to %j', async (headers, expected) => {
  const manager = await createManager(server)

  const { columns } = await manager.previewImport({
    file: createFile(`${headers}\nAna;Ruiz`),
    query: { resource: 'clients' },
  })

  expect(columns.map(({ field }) => field)).toEqual(expected)
})
