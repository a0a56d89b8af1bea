import { COMPLIANCE_STATES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { idSchema } from '../fields'
import { createFilterSchema, createPageSchema, listQuerySchema } from '../lists'
import { documentTypeSchema } from './documents'

export const complianceRowSchema = z.object({
  clientId: z.string(),
  clientName: z.string(),
  documentType: z.string(),
  state: z.enum(COMPLIANCE_STATES),
  /** The latest approved expiry; null when `state` is `missing`. */
  expiry: z.string().nullable(),
  /** A document of this type that awaits review. */
  pendingDocumentId: z.string().nullable(),
})

export type ComplianceRow = z.output<typeof complianceRowSchema>

const complianceQuerySchema = listQuerySchema.extend({
  state: createFilterSchema(COMPLIANCE_STATES),
  documentType: documentTypeSchema.optional(),
  clientId: idSchema.optional(),
})

export const complianceEndpoints = {
  /** In order of expiry, then the missing documents in order of client name. */
  listCompliance: {
    method: 'get',
    path: `${BUSINESS_PATH}/compliance`,
    access: MANAGERS,
    query: complianceQuerySchema,
    response: createPageSchema(complianceRowSchema),
  },
} as const satisfies EndpointGroup
