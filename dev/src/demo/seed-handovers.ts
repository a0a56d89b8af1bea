import type { Booking } from '@rentlark/contract'
import { ADDONS, calculateDeposit, getMeterValue, type HandoverKind } from '@rentlark/domain'
import { createIssuedInvoice, TEST_SIGNATURE, type TestMember } from '../testing'
import { renderDamagePhoto, renderItemPhoto } from './pictures'
import type { Catalogue } from './seed-catalogue'
import { getCyclicElement, getRelativeDate, setDayOffset, uploadPhoto, type Seeder } from './seeder'

const DAMAGE_NOTES = 'Fresh scratches on one side, about a hand wide.'

/** Inspects the first item. `meterOffset` is relative to the meter value that the catalogue gives it. */
const inspectItem = async (
  { manager }: Seeder,
  { items }: Catalogue,
  bookingId: string,
  kind: HandoverKind,
  meterOffset: number,
): Promise<string[]> => {
  const { industryAddon, checklist } = manager.business
  const item = getCyclicElement(items, 0)
  const isDamaged = kind === 'return'
  const damagedLabel = checklist.find((label) => /bodywork|guards|walls|structure/.test(label))
  const imageKeys = [await uploadPhoto(manager, (isDamaged ? renderDamagePhoto : renderItemPhoto)(item.picture))]
  await manager.createInspection({
    body: {
      bookingId,
      kind,
      checklist: checklist.map((label) => ({ label, result: isDamaged && label === damagedLabel ? 'issue' : 'ok' })),
      reading: ADDONS[industryAddon].meterKey ? (getMeterValue(industryAddon, item) ?? 4200) + meterOffset : null,
      notes: isDamaged ? DAMAGE_NOTES : '',
      imageKeys,
    },
  })
  return imageKeys
}

/** Adds the pickup inspection and the signed agreement to a booking of the first item, at the clock's time. */
export const seedPickup = async (
  seeder: Seeder,
  catalogue: Catalogue,
  booking: Booking,
  meterOffset = 0,
): Promise<void> => {
  const { termsVersion } = await seeder.manager.getBusiness()
  await inspectItem(seeder, catalogue, booking.id, 'pickup', meterOffset)
  await seeder.manager.createAgreement({
    body: { bookingId: booking.id, signerName: booking.clientName, strokes: TEST_SIGNATURE, termsVersion },
  })
}

/** Adds a rental of the first item that came back a day late and damaged, and is settled from its deposit. */
export const seedSettledReturn = async (seeder: Seeder, catalogue: Catalogue, client: TestMember): Promise<void> => {
  const { manager } = seeder
  const item = getCyclicElement(catalogue.items, 0)
  setDayOffset(seeder, -16)
  const booking = await manager.createBooking({
    body: {
      clientId: client.membershipId,
      itemId: item.id,
      start: getRelativeDate(seeder, -16),
      end: getRelativeDate(seeder, -13),
      confirm: true,
    },
  })
  const bookingId = booking.id
  const recordDeposit = async (kind: 'collect' | 'apply' | 'refund', amount: number): Promise<unknown> =>
    amount > 0 && manager.createDepositTransaction({ bookingId, body: { kind, amount } })
  const deposit = calculateDeposit(booking)
  await seedPickup(seeder, catalogue, booking, -Math.round((item.dailyAllowance ?? 10) * 4.7))
  await recordDeposit('collect', deposit)
  await manager.startBooking({ bookingId })

  setDayOffset(seeder, -12)
  const imageKeys = await inspectItem(seeder, catalogue, bookingId, 'return', 0)
  for (const { key, kind, amount } of (await manager.getHandover({ bookingId })).proposedCharges) {
    const label = kind === 'late' ? 'Late return, 1 day' : `Extra use of ${item.name}`
    await manager.acceptProposedCharge({ bookingId, body: { key, label, amount } })
  }
  const charge = { label: 'Scratch repair', amount: 8500 }
  const { id: incidentId } = await manager.createIncident({
    body: {
      bookingId,
      type: 'damage',
      occurredAt: seeder.clock.getTime(),
      description: DAMAGE_NOTES,
      imageKeys,
      charge,
    },
  })
  await manager.updateIncident({
    incidentId,
    body: { status: 'closed', resolution: 'Repaired, and billed on the final invoice.' },
  })
  await manager.completeBooking({ bookingId })
  const { id: invoiceId, total } = await createIssuedInvoice(manager, { bookingId })
  await recordDeposit('apply', Math.min(deposit, total))
  await recordDeposit('refund', deposit - total)
  if (total > deposit) {
    await manager.createPayment({ body: { invoiceId, amount: total - deposit, method: 'transfer' } })
  }
}
