import { idSchema, membershipInputSchema } from '@rentlark/contract'
import { getOnboardingAfterEdit, ONBOARDING_STATES } from '@rentlark/domain'
import { and, eq } from 'drizzle-orm'
import * as z from 'zod'
import { matchScope } from '../db/conditions'
import { memberships, type MembershipRow } from '../models/memberships.model'
import { diffFields } from '../services/audit.service'
import { refreshMatchingSearchTexts } from '../services/booking-search.service'
import { revokeInvitesToOtherAddresses } from '../services/invites.service'
import { describeMembership, findProfileIssues } from '../services/memberships.service'
import { applyChanges, insertRows, type RecordChange } from './bulk-writes'
import { mergeClientColumns } from './client-columns'
import {
  getMatchKey,
  indexExportedRecords,
  joinMatchKeys,
  matchRecords,
  reportDuplicates,
  type ExportedRecords,
  type MatchRule,
} from './matching'
import { processBatches, type Planner } from './plan'

const clientRowSchema = membershipInputSchema.extend({
  onboarding: z.enum(ONBOARDING_STATES).optional(),
  data: z.object({ id: idSchema }).optional(),
})

type ClientInput = z.output<typeof clientRowSchema>

/** Members of one household can share an email address, and their names then tell them apart. */
const getPersonKey = ({ email, name }: ClientInput | MembershipRow): string | undefined => joinMatchKeys(email, name)

const listMatchRules = ({ findRecord }: ExportedRecords<MembershipRow>): MatchRule<ClientInput, MembershipRow>[] => [
  { getInputKey: ({ data }) => findRecord(data?.id)?.id, getRecordKey: ({ id }) => id },
  { getInputKey: getPersonKey, getRecordKey: getPersonKey },
  { getInputKey: ({ email }) => email, getRecordKey: ({ email }) => email, ambiguousPath: 'email' },
  {
    getInputKey: ({ email, name }) => (email ? undefined : getMatchKey(name)),
    getRecordKey: ({ name }) => getMatchKey(name),
    ambiguousPath: 'name',
  },
]

export const planClients: Planner = async (context, { rows, issues }) => {
  const { db, business, now } = context
  const entries = rows.flatMap((row) => {
    const input = issues.validateRow(row, clientRowSchema, mergeClientColumns(row.values))
    return input ? { row, input } : []
  })
  reportDuplicates(entries, 'email', (input) => (input.data ? undefined : getPersonKey(input)), issues)

  const clients = await db
    .select()
    .from(memberships)
    .where(and(matchScope(context, memberships), eq(memberships.role, 'client')))
  const exportedClients = indexExportedRecords(business.id, clients)
  const matches = matchRecords(
    entries,
    clients.filter(({ archivedAt }) => archivedAt === null),
    listMatchRules(exportedClients),
    issues,
  )

  const newClients: (typeof memberships.$inferInsert)[] = []
  const recordChanges: RecordChange[] = []
  for (const entry of entries) {
    const client = matches.get(entry)
    const { data, ...fields } = entry.input
    const update = {
      ...fields,
      onboarding: fields.onboarding ?? getOnboardingAfterEdit(client?.onboarding ?? 'invited', fields),
    }
    findProfileIssues(context, update, client).forEach((issue) => issues.add(entry.row, issue))
    const changes =
      client && diffFields(client, { ...update, rejectionReason: update.onboarding === 'rejected' ? undefined : null })
    if (!client) {
      newClients.push({
        ...update,
        id: exportedClients.allocateId(data?.id),
        businessId: business.id,
        role: 'client',
        joinedAt: now,
      })
    } else if (changes) {
      recordChanges.push({ ...describeMembership({ ...client, name: update.name }), action: 'updated', changes })
    }
  }

  return {
    createdCount: newClients.length,
    updatedCount: matches.size,
    save: async (reportProgress) => {
      await processBatches(newClients, reportProgress, (batch) => insertRows(db, memberships, batch))
      await applyChanges(context, memberships, recordChanges)
      for (const { recordId, changes } of recordChanges) {
        if (changes.name) {
          await refreshMatchingSearchTexts(context, { clientId: recordId })
        }
        if (changes.email) {
          await revokeInvitesToOtherAddresses(context, recordId, String(changes.email.to))
        }
      }
    },
  }
}
