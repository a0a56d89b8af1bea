import { DAY_MS } from './dates'
import type { InviteStatus, Role } from './enums'
import type { TransitionTable } from './transitions'

export const INVITE_CODE_LENGTH = 8
/** Omits the look-alike characters 0, O, 1, I and L, and one of each pair 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY'
export const INVITE_LIFETIME_DAYS = 14

export const INVITE_TRANSITIONS: TransitionTable<InviteStatus, 'resend' | 'revoke'> = {
  resend: { from: ['open'], to: 'open' },
  revoke: { from: ['open'], to: 'revoked' },
}

interface InviteState {
  status: InviteStatus
  expiresAt: number
}

export const getInviteExpiry = (now: number): number => now + INVITE_LIFETIME_DAYS * DAY_MS

export const isInviteExpired = ({ status, expiresAt }: InviteState, now: number): boolean =>
  status === 'open' && now >= expiresAt

export const isInviteRedeemable = (invite: InviteState, now: number): boolean =>
  invite.status === 'open' && !isInviteExpired(invite, now)

/** Whether only the account with the invite's email may redeem it, because it gives access to existing data. */
export const requiresMatchingEmail = ({ role, membershipId }: { role: Role; membershipId: string | null }): boolean =>
  role === 'manager' || membershipId !== null
