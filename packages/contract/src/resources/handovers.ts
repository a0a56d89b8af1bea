import * as z from 'zod'
import { MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { createTextSchema } from '../fields'
import { agreementSchema } from './agreements'
import { BOOKING_PATH } from './bookings'
import { chargeInputSchema } from './charges'
import { inspectionSchema } from './inspections'

const proposalSchema = z.object({ key: z.string(), amount: z.number() })

const proposedChargeSchema = z.discriminatedUnion('kind', [
  proposalSchema.extend({ kind: z.literal('late'), dayCount: z.number(), dailyAmount: z.number() }),
  proposalSchema.extend({
    kind: z.literal('usage'),
    itemId: z.string(),
    itemName: z.string(),
    usage: z.number(),
    allowance: z.number(),
    usagePrice: z.number(),
  }),
])

/** What has been recorded of a booking's pickup and return. */
export const handoverSchema = z.object({
  /** The pickup and return inspections that managers recorded, oldest first. */
  inspections: z.array(inspectionSchema),
  /** Oldest first. */
  agreements: z.array(agreementSchema),
  /** The late and usage charges that await a decision. Always empty for a client. */
  proposedCharges: z.array(proposedChargeSchema),
})

export type Handover = z.output<typeof handoverSchema>

const proposalKeySchema = z.object({ key: createTextSchema(1, 100) })

export const proposalAcceptanceSchema = chargeInputSchema
  .pick({ label: true, amount: true })
  .extend(proposalKeySchema.shape)

const PROPOSALS = `${BOOKING_PATH}/proposed-charges` as const
const response = handoverSchema

export const handoverEndpoints = {
  getHandover: { method: 'get', path: `${BOOKING_PATH}/handover`, access: MEMBERS, response },
  /** Adds the charge. Either decision ends the proposal, and a second one is 409 `invalid_transition`. */
  acceptProposedCharge: {
    method: 'post',
    path: `${PROPOSALS}/accept`,
    access: MANAGERS,
    body: proposalAcceptanceSchema,
    response,
  },
  waiveProposedCharge: {
    method: 'post',
    path: `${PROPOSALS}/waive`,
    access: MANAGERS,
    body: proposalKeySchema,
    response,
  },
} as const satisfies EndpointGroup
