import { expect, test } from '@jest/globals'
import {
  createBooking,
  createClient,
  createInvoicedBusiness,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  createTestImage,
  extractPdfPages,
  extractPdfText,
  uploadTestImage,
} from '@rentlark/dev/testing'
import { DAY_MS } from '@rentlark/domain'
import { recordCash } from './support/invoices'
import { setUpServer } from './support/server'

const server = setUpServer()

const createTaxedInvoice = async () => {
  const business = await createTestBusiness(server, { name: 'Прокат 東京' })
  const { manager, client } = business
  const { id: defaultTaxRateId } = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
  const logoKey = await uploadTestImage(manager)
  await manager.updateBusiness({
    body: {
      defaultTaxRateId,
      logoKey,
      taxId: 'GB 123 4567 89',
      transferInstructions: 'IBAN GB33 BUKB 2020',
      invoicePrefix: '31/',
    },
  })
  await manager.updateMembership({ membershipId: client.membershipId, body: { taxId: 'DE 811 907 980' } })
  const { id: bookingId } = await createBooking(business)
  const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId, dueDate: '2131-03-15' })
  return { ...business, bookingId, invoiceId, logoKey }
}

test("shows the parties, lines, tax and payment instructions, in each reader's language", async () => {
  const { manager, client, invoiceId } = await createTaxedInvoice()
  await client.updateAccount({ body: { language: 'de' } })

  const text = await extractPdfText(await manager.getInvoicePdf({ invoiceId }))

  expect(text).toContain('From Прокат 東京 Tax ID: GB 123 4567 89 Billed to Carl Client')
  expect(text).toContain('Tax ID: DE 811 907 980')
  expect(text).toContain('Transit van 3 days × $50.00 $150.00')
  expect(text).toMatch(/VAT 20%.* \$30\.00 Total \$180\.00/)
  expect(text).toContain('Please pay $180.00 by Mar 15, 2131, with the reference 31/0001. IBAN GB33 BUKB 2020')
  expect(await extractPdfText(await client.getInvoicePdf({ invoiceId }))).toMatch(
    /^Rechnung 31\/0001.*Bitte zahlen Sie 180,00 \$.*Seite 1 von 1$/,
  )
})

test('responds inline, with a file name that holds no path separator', async () => {
  const { manager, invoiceId } = await createTaxedInvoice()

  const { headers } = await fetch(`${server.url}/api/businesses/${manager.business.id}/invoices/${invoiceId}/pdf`, {
    headers: { Authorization: `Bearer ${manager.token}` },
  })

  expect(headers.get('Content-Type')).toBe('application/pdf')
  expect(headers.get('Content-Disposition')).toMatch(/^inline; filename="?Invoice-31-0001\.pdf"?$/)
})

test('keeps the bytes of an invoice and its receipt after the details and the logo change', async () => {
  const { manager, client, invoiceId } = await createTaxedInvoice()
  const { id: paymentId } = await recordCash(manager, invoiceId, 1000)
  const downloadFiles = async () =>
    (await Promise.all([client.getInvoicePdf({ invoiceId }), client.getReceiptPdf({ paymentId })])).map((content) =>
      Buffer.from(content).toString('latin1'),
    )
  const expectedFiles = await downloadFiles()

  const logoKey = await uploadTestImage(manager, await createTestImage({ background: 'red' }))
  await manager.updateBusiness({
    body: { logoKey, name: 'Renamed', taxId: '', address: 'Elsewhere', transferInstructions: 'Cash only' },
  })
  await manager.updateMembership({ membershipId: client.membershipId, body: { name: 'Renamed', taxId: null } })
  server.clock.advanceTime(100 * DAY_MS)
  await server.runJob('deleteExpiredMedia')
  server.clock.resetTime()

  expect(expectedFiles[0]).toContain('/DCTDecode')
  expect(await downloadFiles()).toEqual(expectedFiles)
})

test("lets a client read the logo, and returns 404 for another business's image as a logo", async () => {
  const { client, logoKey } = await createTaxedInvoice()
  const { manager: otherManager } = await createTestBusiness(server)

  expect((await client.getMedia({ key: logoKey })).byteLength).toBeGreaterThan(0)
  await expect(otherManager.updateBusiness({ body: { logoKey } })).rejects.toMatchObject({ status: 404 })
})

test.each([
  ['JPY', 'Total ¥12,345 '],
  ['BHD', 'Total BHD 12.345 '],
])('prints the decimals of %s', async (currency, expectedTotal) => {
  const { client, invoiceId } = await createInvoicedBusiness(server, 12_345, { currency })

  expect(await extractPdfText(await client.getInvoicePdf({ invoiceId }))).toContain(expectedTotal)
})

test('breaks 100 lines across numbered pages, with the headings on each', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const names = Array.from({ length: 100 }, (_, index) => `Chair ${index + 1}`)
  const items = await Promise.all(names.map((name) => createItem(manager, { name, dailyRate: 100 })))
  const { id: bookingId } = await createBooking(business, { items: items.map(({ id }) => ({ itemId: id })) })
  const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })

  const pages = await extractPdfPages(await manager.getInvoicePdf({ invoiceId }))

  expect(pages.join(' ').match(/Chair \d+/g)).toEqual(names)
  expect(pages.map((page) => /Description Amount Chair.*(Page \d of \d)$/.exec(page)?.[1])).toEqual(
    [1, 2, 3, 4, 5, 6].map((page) => `Page ${page} of 6`),
  )
  expect(pages.at(-1)).toContain('Total $300.00')
})

test('marks a draft and a void invoice, and hides drafts and other clients’ invoices', async () => {
  const { manager, client, bookingId, invoiceId } = await createInvoicedBusiness(server)
  const otherClient = await createClient(server, manager)
  await manager.voidInvoice({ invoiceId })
  const draft = await manager.createInvoice({ body: { bookingId } })

  const voidText = await extractPdfText(await client.getInvoicePdf({ invoiceId }))

  expect(voidText).toMatch(/^VOID ?Invoice INV-0001/)
  expect(voidText).not.toContain('Please pay')
  expect(await extractPdfText(await manager.getInvoicePdf({ invoiceId: draft.id }))).toMatch(/^DRAFT ?Draft invoice/)
  await expect(client.getInvoicePdf({ invoiceId: draft.id })).rejects.toMatchObject({ status: 404 })
  await expect(otherClient.getInvoicePdf({ invoiceId })).rejects.toMatchObject({ status: 404 })
})

test('has no receipt for an unconfirmed transfer, and marks that of a reversed payment', async () => {
  const { manager, client, invoiceId } = await createInvoicedBusiness(server)
  const { id: paymentId } = await client.createPayment({ body: { invoiceId, amount: 5000, method: 'transfer' } })
  await expect(client.getReceiptPdf({ paymentId })).rejects.toMatchObject({ status: 404 })

  await manager.confirmPayment({ paymentId })
  await manager.reversePayment({ paymentId, body: { reason: 'Wrong invoice' } })

  expect(await extractPdfText(await client.getReceiptPdf({ paymentId }))).toMatch(/^VOID ?Receipt/)
})

test('attaches the invoice, the receipt and the credit note to their mails', async () => {
  const { manager, client, bookingId, invoiceId } = await createTaxedInvoice()
  const readAttachment = async (subject: RegExp) => {
    const { filename, contentType, content } = (await server.takeMail(client.user.email, subject)).attachments[0]!
    return `${filename} ${contentType} ${await extractPdfText(content)}`
  }

  expect(await readAttachment(/invoice/i)).toMatch(/^Invoice-31-0001\.pdf application\/pdf .*Total \$180\.00/)
  await recordCash(manager, invoiceId, 18_000)
  expect(await readAttachment(/payment/i)).toMatch(
    /^Receipt-for-31-0001\.pdf .*Method Cash .*Amount received \$180\.00/,
  )
  await manager.updateBooking({ bookingId, body: { end: '2131-03-03' } })
  await manager.createCreditNote({ body: { bookingId } })
  expect(await readAttachment(/credit/i)).toMatch(/^Credit-note-.*-\$60\.00 Taken off Invoice 31\/0001: \$60\.00/)
})
