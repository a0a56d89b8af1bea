import { buildRoutePath, type Invite } from '@rentlark/contract'
import {
  getInviteExpiry,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  isInviteExpired,
  requiresMatchingEmail,
} from '@rentlark/domain'
import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm'
import { customAlphabet } from 'nanoid'
import type { BusinessContext, Context, MemberContext } from '../context'
import { enqueueMail } from '../mail/enqueue-mail'
import { invites, type InviteRow } from '../models/invites.model'
import { memberships } from '../models/memberships.model'
import { loadRecipientTranslator } from './accounts.service'
import { recordAuditEvent, type AuditSubject } from './audit.service'

type InviteFields = Pick<typeof invites.$inferInsert, 'name' | 'email' | 'phone' | 'role' | 'membershipId'>

const generateCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH)

const buildShareUrl = ({ config }: Context, code: string): string =>
  config.publicUrl + buildRoutePath({ name: 'invite', code })

export const describeInvite = ({ id, name }: InviteRow): AuditSubject => ({
  recordType: 'invite',
  recordId: id,
  recordLabel: name,
})

export const presentInvite = (context: Context, invite: InviteRow): Invite => ({
  ...invite,
  shareUrl: buildShareUrl(context, invite.code),
  isExpired: isInviteExpired(invite, context.now),
})

/** Returns the id of the client record that an invite joins: the one it names, or a client with its email and no account. */
export const findInvitedClientId = async (
  { db, business }: BusinessContext,
  { role, membershipId, name, email }: InviteFields,
): Promise<string | null> => {
  if (membershipId || role === 'manager') {
    return membershipId ?? null
  }
  const [client] = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.businessId, business.id),
        eq(memberships.email, email),
        isNull(memberships.userId),
        isNull(memberships.archivedAt),
      ),
    )
    // Members of one household can share an address.
    .orderBy(desc(eq(memberships.name, name)), memberships.joinedAt)
    .limit(1)
  return client?.id ?? null
}

/** Retries with a new code after a code collision. */
export const insertInvite = async (context: MemberContext, fields: InviteFields): Promise<InviteRow> => {
  const { db, business, membership, now } = context
  const [invite] = await db
    .insert(invites)
    .values({
      ...fields,
      businessId: business.id,
      inviterId: membership.id,
      code: generateCode(),
      expiresAt: getInviteExpiry(now),
      createdAt: now,
    })
    .onConflictDoNothing({ target: invites.code })
    .returning()
  return invite ?? insertInvite(context, fields)
}

/** Mails the invite in the language of the recipient's account, or else of the sender. Counts towards the daily limit. */
export const sendInviteMail = async (context: MemberContext, invite: InviteRow): Promise<void> => {
  const { business, membership, user } = context
  await context.rateLimiter.consume('invitesPerBusiness', business.id)
  const { language, t } = await loadRecipientTranslator(context, invite.email, user.language)
  const params = {
    name: invite.name,
    email: invite.email,
    inviterName: membership.name,
    businessName: business.name,
    days: INVITE_LIFETIME_DAYS,
  }
  await enqueueMail(context, {
    to: invite.email,
    language,
    sender: { name: business.name, email: business.email },
    subject: t('invites.mail.subject', params),
    paragraphs: [
      t('invites.mail.greeting', params),
      t(`invites.mail.body.${invite.role}`, params),
      t(requiresMatchingEmail(invite) ? 'invites.mail.signInWithAddress' : 'invites.mail.signIn', params),
    ],
    code: invite.code,
    link: { label: t('invites.mail.accept'), url: buildShareUrl(context, invite.code) },
    footer: t('invites.mail.footer', params),
    expiresAt: invite.expiresAt,
  })
}

export const revokeOpenInvites = async (context: BusinessContext, condition: SQL | undefined): Promise<void> => {
  const revokedInvites = await context.db
    .update(invites)
    .set({ status: 'revoked' })
    .where(and(eq(invites.businessId, context.business.id), eq(invites.status, 'open'), condition))
    .returning()
  for (const invite of revokedInvites) {
    await recordAuditEvent(context, { ...describeInvite(invite), action: 'revoked' })
  }
}

/** Revokes a client record's open invites to any address but `email`, so that a mistyped address gives no access. */
export const revokeInvitesToOtherAddresses = (
  context: BusinessContext,
  membershipId: string,
  email: string | null,
): Promise<void> =>
  revokeOpenInvites(context, and(eq(invites.membershipId, membershipId), ne(invites.email, email ?? '')))
