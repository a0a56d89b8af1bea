import { CHARGE_KINDS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { dateSchema, idSchema, nameSchema, positiveAmountSchema } from '../fields'
import { lineTaxShape, taxRateIdSchema } from './prices'

/** `amount` includes tax if the booking's prices do. */
export const chargeSchema = z.object({
  id: z.string(),
  kind: z.enum(CHARGE_KINDS),
  label: z.string(),
  amount: z.number(),
  date: z.string(),
  /** Null if the charge took the business's default rate. */
  taxRateId: z.string().nullable(),
  ...lineTaxShape,
  itemId: z.string().nullable(),
  incidentId: z.string().nullable(),
})

export type Charge = z.output<typeof chargeSchema>

export const chargeInputSchema = z.object({
  kind: z.enum(CHARGE_KINDS),
  label: nameSchema,
  amount: positiveAmountSchema,
  /** The default is today. */
  date: dateSchema.optional(),
  taxRateId: taxRateIdSchema,
  /** The item whose revenue includes the charge. The default is the incident's item, or the booking's only item. */
  itemId: idSchema.nullable().optional(),
  /** An incident of the same booking. */
  incidentId: idSchema.nullable().optional(),
})

const COLLECTION = `${BUSINESS_PATH}/bookings/:bookingId/charges` as const
const RECORD = `${COLLECTION}/:chargeId` as const
const response = chargeSchema.extend({ bookingId: z.string() })

export const chargeEndpoints = {
  createCharge: { method: 'post', path: COLLECTION, access: MANAGERS, body: chargeInputSchema, response, status: 201 },
  updateCharge: { method: 'patch', path: RECORD, access: MANAGERS, body: chargeInputSchema.partial(), response },
  deleteCharge: { method: 'delete', path: RECORD, access: MANAGERS },
} as const satisfies EndpointGroup
