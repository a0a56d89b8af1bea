import { randomUUID } from 'node:crypto'
import type { EndpointOutput } from '@rentlark/contract'
import { isPriceWithinLimit, LIMITS, resolveLineTax } from '@rentlark/domain'
import { and, eq } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchRecord } from '../db/conditions'
import { createFieldError, requireRow } from '../errors'
import { bookingCharges } from '../models/charges.model'
import { incidents } from '../models/incidents.model'
import { items } from '../models/items.model'
import { diffFields, recordAuditEvent, type AuditEvent } from './audit.service'
import { saveBillingProgress } from './billing.service'
import type { BookingChargeLine, BookingRecord } from './bookings.service'
import { assertTaxRateExists, loadPricingRules } from './pricing-rules.service'

type ChargeInput = EndpointOutput<'createCharge', 'body'>

/** Throws 404 for an item of another business, or an incident of another booking. Returns the incident's item. */
const checkReferences = async (
  context: BusinessContext,
  booking: BookingRecord,
  { itemId, incidentId }: Partial<ChargeInput>,
): Promise<string | null> => {
  const { db } = context
  if (itemId && !booking.items.some((line) => line.itemId === itemId)) {
    requireRow(
      await db
        .select({ id: items.id })
        .from(items)
        .where(matchRecord(context, items, itemId)),
      `itemId ${itemId}`,
    )
  }
  if (!incidentId) {
    return null
  }
  const condition = and(eq(incidents.id, incidentId), eq(incidents.bookingId, booking.id))
  return requireRow(
    await db.select({ itemId: incidents.itemId }).from(incidents).where(condition),
    `incidentId ${incidentId}`,
  ).itemId
}

const loadChargeTax = async (
  context: BusinessContext,
  taxRateId: string | null,
): Promise<Pick<BookingChargeLine, 'taxRateId' | 'taxRate' | 'taxName'>> => {
  await assertTaxRateExists(context, taxRateId)
  return { taxRateId, ...resolveLineTax(await loadPricingRules(context), taxRateId) }
}

const assertChargesWithinLimits = (booking: BookingRecord): void => {
  const { amount, bookingChargeCount } = LIMITS
  if (booking.charges.length > bookingChargeCount) {
    throw createFieldError(
      'label',
      'too_many',
      `a booking can have at most ${bookingChargeCount} charges`,
      bookingChargeCount,
    )
  }
  if (!isPriceWithinLimit(booking)) {
    throw createFieldError(
      'amount',
      'amount_too_large',
      `a booking's total must be at most ${amount} minor units`,
      amount,
    )
  }
}

/** `booking` is in its state after the change. */
const recordChargeChange = async (
  context: BusinessContext,
  booking: BookingRecord,
  { id, label, incidentId }: BookingChargeLine,
  event: Pick<AuditEvent, 'action' | 'changes'>,
): Promise<void> => {
  await saveBillingProgress(context, booking)
  await recordAuditEvent(context, {
    ...event,
    recordType: 'charge',
    recordId: id,
    recordLabel: label,
    parentIds: incidentId ? [booking.id, incidentId] : [booking.id],
  })
}

const requireCharge = ({ charges }: BookingRecord, chargeId: string): BookingChargeLine =>
  requireRow(
    charges.filter(({ id }) => id === chargeId),
    `chargeId ${chargeId}`,
  )

/** Adds a charge to a locked booking in any status. */
export const insertCharge = async (
  context: BusinessContext,
  booking: BookingRecord,
  input: ChargeInput,
): Promise<BookingChargeLine> => {
  const { kind, label, amount, date = context.today, incidentId = null, taxRateId = null } = input
  const incidentItemId = await checkReferences(context, booking, input)
  const onlyItem = booking.items.length === 1 ? booking.items[0] : undefined
  const { itemId = incidentItemId ?? onlyItem?.itemId ?? null } = input
  const charge = {
    id: randomUUID(),
    kind,
    label,
    amount,
    date,
    itemId,
    incidentId,
    ...(await loadChargeTax(context, taxRateId)),
  }
  const savedBooking = { ...booking, charges: [...booking.charges, charge] }
  assertChargesWithinLimits(savedBooking)
  await context.db.insert(bookingCharges).values({ ...charge, businessId: booking.businessId, bookingId: booking.id })
  await recordChargeChange(context, savedBooking, charge, {
    action: 'created',
    changes: { amount: { from: null, to: amount } },
  })
  return charge
}

/** Corrects a charge of a locked booking. It keeps its stored tax unless `taxRateId` changes. */
export const correctCharge = async (
  context: BusinessContext,
  booking: BookingRecord,
  chargeId: string,
  input: Partial<ChargeInput>,
): Promise<BookingChargeLine> => {
  const current = requireCharge(booking, chargeId)
  const { taxRateId = current.taxRateId } = input
  await checkReferences(context, booking, input)
  const charge = {
    ...current,
    ...input,
    ...(taxRateId !== current.taxRateId && (await loadChargeTax(context, taxRateId))),
  }
  const changes = diffFields(current, charge)
  if (changes) {
    const savedBooking = { ...booking, charges: booking.charges.map((entry) => (entry === current ? charge : entry)) }
    assertChargesWithinLimits(savedBooking)
    await context.db.update(bookingCharges).set(charge).where(eq(bookingCharges.id, chargeId))
    await recordChargeChange(context, savedBooking, charge, { action: 'updated', changes })
  }
  return charge
}

/** Removes a charge of a locked booking. An invoice that carries it stays as it is, and a credit becomes due. */
export const removeCharge = async (
  context: BusinessContext,
  booking: BookingRecord,
  chargeId: string,
): Promise<void> => {
  const charge = requireCharge(booking, chargeId)
  const savedBooking = { ...booking, charges: booking.charges.filter((entry) => entry !== charge) }
  await context.db.delete(bookingCharges).where(eq(bookingCharges.id, chargeId))
  await recordChargeChange(context, savedBooking, charge, {
    action: 'deleted',
    changes: { amount: { from: charge.amount, to: null } },
  })
}
