import { describe, expect, test } from '@jest/globals'
import {
  createConfirmedBooking,
  createItem,
  createManager,
  createTestBusiness,
  waitUntil,
  type TestMember,
} from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import writeExcelFile from 'write-excel-file/node'
import { runTransaction } from '../src/db/transaction'
import { auditEvents } from '../src/models/audit.model'
import { items } from '../src/models/items.model'
import { createFile, decodeExport, importFile, listIssues } from './support/imports'
import { setUpServer } from './support/server'

const server = setUpServer()

const HEADER = 'Name,Category,Daily rate,Code,Quantity'

const listItems = async (manager: TestMember) => (await manager.listItems({ query: { sort: 'dailyRate' } })).data
const listClients = async (manager: TestMember) => (await manager.listMemberships({ query: { role: 'client' } })).data

describe('items', () => {
  test.each([
    ['without', ''],
    ['with', '\ufeff'],
  ])('imports a semicolon file %s a byte order mark', async (_presence, prefix) => {
    const manager = await createManager(server)

    expect(await importFile(manager, 'items', `${prefix}Name;Category;Daily rate\r\nDrill;Tools;12,50\r\n`)).toEqual({
      createdCount: 1,
      updatedCount: 0,
    })
    expect(await listItems(manager)).toMatchObject([
      { name: 'Drill', category: 'Tools', dailyRate: 1250, stockQuantity: 1, status: 'available' },
    ])
  })

  test('needs no daily rate beside another rate, and keeps a stored one', async () => {
    const manager = await createManager(server)
    await importFile(manager, 'items', 'Product,Group,Qty owned,Hire price\nChair,Seating,200,4.50')

    await importFile(manager, 'items', 'Product,Group,Price per event\nChair,Seating,6\nMarquee,Tents,950')

    expect(await listItems(manager)).toMatchObject([
      { name: 'Marquee', dailyRate: 0, flatRate: 95_000 },
      { name: 'Chair', dailyRate: 450, flatRate: 600, stockQuantity: 200 },
    ])
    await expect(importFile(manager, 'items', 'Name,Category,Flat rate\nStage,Staging,')).rejects.toMatchObject({
      details: { issues: [{ row: 2, path: 'dailyRate', code: 'required' }] },
    })
  })

  test('imports a workbook', async () => {
    const manager = await createManager(server)

    await importFile(manager, 'items', await writeExcelFile([HEADER.split(','), ['Drill', 'Tools', 12.5]]).toBuffer())

    expect(await listItems(manager)).toMatchObject([{ name: 'Drill', category: 'Tools', dailyRate: 1250 }])
  })

  test('joins categories that differ only in letter case', async () => {
    const manager = await createManager(server)
    await createItem(manager, { category: 'Vans' })

    await importFile(manager, 'items', [HEADER, 'Luton,VANS,1', 'Drill,Power tools,2', 'Saw,power  Tools,3'])

    expect((await listItems(manager)).map(({ category }) => category)).toEqual([
      'Vans',
      'Power tools',
      'Power tools',
      'Vans',
    ])
  })

  test('reports every issue with its row and column, and imports nothing', async () => {
    const manager = await createManager(server)
    const lines = [
      'Stock list',
      '',
      HEADER,
      'Drill,Tools,5,D1',
      ',Tools,free',
      'Saw,Tools,5,d1',
      'Bad\0name,Tools,5,,0',
    ]

    expect(await listIssues(importFile(manager, 'items', lines))).toEqual([
      [5, 'Daily rate', 'invalid_number'],
      [5, 'Name', 'required'],
      [6, 'Code', 'duplicate_row'],
      [7, 'Name', 'invalid'],
      [7, 'Quantity', 'too_small'],
    ])
    expect(await listItems(manager)).toEqual([])
  })

  test('updates by code, then by a unique name, and keeps the fields of empty cells', async () => {
    const manager = await createManager(server)
    const van = await createItem(manager, { name: 'Van', code: 'V1', stockQuantity: 3 })
    const saw = await createItem(manager, { name: 'Saw' })

    expect(
      await importFile(manager, 'items', [HEADER, 'Long van,Vans,1,v1,', 'SAW,Tools,2,,', 'Saw,Tools,3,S2,']),
    ).toEqual({ createdCount: 1, updatedCount: 2 })
    expect(await listItems(manager)).toMatchObject([
      { id: van.id, name: 'Long van', stockQuantity: 3 },
      { id: saw.id, dailyRate: 200 },
      { code: 'S2' },
    ])
    const events = await server
      .createContext()
      .db.select()
      .from(auditEvents)
      .where(eq(auditEvents.businessId, manager.business.id))
      .orderBy(auditEvents.id)
    expect(events.slice(-3)).toMatchObject([
      { action: 'updated', recordId: van.id, changes: { dailyRate: { from: 5000, to: 100 } } },
      { action: 'updated', recordId: saw.id },
      { action: 'imported', actorId: manager.membershipId, changes: { createdCount: { to: 1 } } },
    ])
  })

  test('makes ten rows of one name ten items, and names the ambiguity of a second import', async () => {
    const manager = await createManager(server)
    const lines = [HEADER, ...Array<string>(10).fill('Van,Vans,50')]

    expect(await importFile(manager, 'items', lines)).toEqual({ createdCount: 10, updatedCount: 0 })
    expect((await listIssues(importFile(manager, 'items', lines)))[9]).toEqual([11, 'Name', 'ambiguous_match'])
    expect(await listItems(manager)).toHaveLength(10)
  })

  test('tells items of one name apart by their registration', async () => {
    const manager = await createManager(server, { industryAddon: 'vehicles' })
    const lines = ['Vehicle,Type,Rate,Plate,Year', 'Van,Vans,1,AB 1,2029', 'Van,Vans,2,AB 2,2030']
    await importFile(manager, 'items', lines)

    expect(await importFile(manager, 'items', lines)).toEqual({ createdCount: 0, updatedCount: 2 })
    expect((await listItems(manager))[1]?.attrs).toEqual({ registration: 'AB 2', year: '2030' })
    expect(await listIssues(importFile(manager, 'items', [lines[0]!, 'Bus,Vans,1,AB 3,29']))).toEqual([
      [2, 'Year', 'invalid'],
    ])
  })

  test('refuses a stock below what is reserved', async () => {
    const business = await createTestBusiness(server)
    const item = await createItem(business.manager, { code: 'CH', stockQuantity: 100 })
    await createConfirmedBooking(business, { items: [{ itemId: item.id, qty: 80 }] })

    expect(await listIssues(importFile(business.manager, 'items', [HEADER, 'Chair,Seats,1,CH,79']))).toEqual([
      [2, 'Quantity', 'below_reserved'],
    ])
    expect(await business.manager.getItem({ itemId: item.id })).toEqual(item)
  })
})

describe('clients', () => {
  test.each([
    ['*ContactName,FirstName,LastName\nAcme Ltd,John,Smith', { name: 'Acme Ltd' }],
    ['Company,First name,Surname\nAcme Ltd,John,Smith', { name: 'John Smith', legalName: 'Acme Ltd' }],
    [
      'Company,Surname,Address 1,Address 2\nAcme Ltd,,1 High St,Unit 4',
      { name: 'Acme Ltd', address: '1 High St\nUnit 4' },
    ],
    [
      'Firma;Vorname;Nachname;Straße;Hausnr.;PLZ;Ort\nBau GmbH;Jörg;Müller;Hauptstr.;5;01067;Dresden',
      { name: 'Jörg Müller', legalName: 'Bau GmbH', address: 'Hauptstr. 5\n01067 Dresden' },
    ],
    ['名,姓\n小明,王', { name: '王小明' }],
    ['名字,名前\n山田,はなこ', { name: '山田 はなこ' }],
    ['氏名,姓,名\n山田太郎,山田,太郎', { name: '山田太郎' }],
    [
      '会社名,姓,名,郵便番号,市区町村,住所,番地\n港商事,山田,太郎,100-0005,千代田区,丸の内,1-2',
      { name: '山田 太郎', legalName: '港商事', address: '100-0005\n千代田区丸の内1-2' },
    ],
  ])('reads the name and the address of %j', async (content, expectedClient) => {
    const manager = await createManager(server)

    await importFile(manager, 'clients', content)

    expect(await listClients(manager)).toMatchObject([expectedClient])
  })

  test('joins split columns, and sets the onboarding state', async () => {
    const manager = await createManager(server)

    await importFile(manager, 'clients', [
      'Vorname;Nachname;E-Mail;Straße;PLZ;Ort;Status',
      'Anna;Öz; Anna@Example.test ;Kai 1;01067;Dresden;freigegeben',
      'Ben;Roth',
    ])

    expect(await listClients(manager)).toMatchObject([
      {
        name: 'Anna Öz',
        email: 'anna@example.test',
        address: 'Kai 1\n01067 Dresden',
        onboarding: 'approved',
        userId: null,
      },
      { name: 'Ben Roth', email: null, onboarding: 'invited' },
    ])
  })

  test('updates by email, so that bookings are found by the new name', async () => {
    const business = await createTestBusiness(server)
    const { manager, client } = business
    await createConfirmedBooking(business)

    expect(
      await importFile(manager, 'clients', ['Name,Email', `Carla Neu,${client.user.email.toUpperCase()}`]),
    ).toEqual({ createdCount: 0, updatedCount: 1 })
    expect(await listClients(manager)).toMatchObject([
      { id: client.membershipId, name: 'Carla Neu', onboarding: 'approved' },
    ])
    expect((await manager.listBookings({ query: { search: 'carla neu' } })).data).toHaveLength(1)
  })

  test('keeps the members of a household apart, and refuses a repeated person', async () => {
    const manager = await createManager(server)
    const lines = ['Name,Email,DOB', 'Anna,home@example.test', 'Ben,home@example.test']

    expect(await importFile(manager, 'clients', lines)).toEqual({ createdCount: 2, updatedCount: 0 })
    expect(await importFile(manager, 'clients', lines)).toEqual({ createdCount: 0, updatedCount: 2 })
    expect(
      await listIssues(
        importFile(manager, 'clients', [...lines, 'Cy,cy@example.test,2199-01-01', 'cy,cy@example.test', 'Di,nowhere']),
      ),
    ).toEqual([
      [4, 'DOB', 'in_future'],
      [5, 'Email', 'duplicate_row'],
      [6, 'Email', 'invalid_email'],
    ])
  })
})

describe('requests', () => {
  const file = createFile([`${HEADER},Supplier`, 'Drill,Tools,12.50,D1,2,Acme'])

  test('writes nothing in a dry run or a preview', async () => {
    const manager = await createManager(server)

    expect(await manager.importItems({ file, query: { dryRun: true } })).toEqual({ createdCount: 1, updatedCount: 0 })
    const preview = await manager.previewImport({ file, query: { resource: 'items' } })
    expect(preview).toMatchObject({ rowCount: 1, issueCount: 0, rows: [{ number: 2, values: { dailyRate: 1250 } }] })
    expect(preview.columns.at(-1)).toEqual({ letter: 'F', header: 'Supplier', samples: ['Acme'], field: null })
    expect(await listItems(manager)).toEqual([])
  })

  test.each([
    ['the same idempotency key', 'same', [1, 1]],
    ['no idempotency key', undefined, [0, 1]],
  ])('creates the records of two concurrent imports with %s once', async (_case, idempotencyKey, expectedCounts) => {
    const manager = await createManager(server)

    const results = await Promise.all([
      manager.importItems({ file }, { idempotencyKey }),
      manager.importItems({ file }, { idempotencyKey }),
    ])

    expect(results.map(({ createdCount }) => createdCount).sort()).toEqual(expectedCounts)
    expect(await listItems(manager)).toHaveLength(1)
  })

  test('reports the progress of an import that has not committed', async () => {
    const manager = await createManager(server)
    const item = await createItem(manager, { code: 'D1' })

    const { request } = await runTransaction(server.createContext(), async ({ db }) => {
      await db.select().from(items).where(eq(items.id, item.id)).for('update')
      const blockedRequest = manager.importItems({ file })
      await waitUntil('the saving stage', async () => (await manager.getImportProgress()).stage === 'saving')
      return { request: blockedRequest }
    })

    expect(await request).toEqual({ createdCount: 0, updatedCount: 1 })
    expect(await manager.getImportProgress()).toEqual({ stage: 'idle', fraction: 0 })
  })

  test('refuses an empty file, a file past 20 MB and invalid options', async () => {
    const manager = await createManager(server)

    expect(await listIssues(importFile(manager, 'items', ''))).toEqual([[1, 'A', 'empty_file']])
    await expect(importFile(manager, 'items', new Uint8Array(20 * 2 ** 20 + 1))).rejects.toMatchObject({ status: 413 })
    await expect(manager.importItems({ file, query: { options: '{' } })).rejects.toMatchObject({ status: 422 })
    await expect(importFile(manager, 'items', HEADER, { mapping: { A: 'businessId' } })).rejects.toMatchObject({
      status: 422,
    })
  })

  test.each(['items', 'clients', 'bookings'] as const)(
    'recognizes every column of the German template of %s',
    async (resource) => {
      const manager = await createManager(server, { industryAddon: 'property' }, { language: 'de' })
      const template = await manager.getImportTemplate({ query: { resource } })

      const { columns, issues } = await manager.previewImport({ file: createFile(template), query: { resource } })

      expect(columns.filter(({ field }) => field)).toHaveLength(decodeExport(template).split(';').length)
      expect(issues).toEqual([])
    },
  )
})
