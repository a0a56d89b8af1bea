import { ApiError, EMAIL_CODE_LENGTH, type Account, type Business, type User } from '@rentlark/contract'
import { DEFAULT_OVERDUE_REMINDER_DAYS, getAddonDefaults, switchAddon, type IsoDate } from '@rentlark/domain'
import { DEFAULT_LANGUAGE } from '@rentlark/lang'
import type { Handlers, PublicContext } from '../handler'
import { isCurrent } from '../records'
import { createId, createSerialNumber, type StoredBusiness } from '../store'
import { insertMembership } from './memberships'

// The header {"alg":"none"} and an empty claims set: the apps read only a token's expiry.
const TOKEN_PREFIX = 'eyJhbGciOiJub25lIn0.e30.'

const BUSINESS_DEFAULTS = {
  email: null,
  phone: null,
  address: '',
  taxId: null,
  logoKey: null,
  terms: '',
  termsVersion: 1,
  transferInstructions: '',
  paymentTermDays: 14,
  invoicePrefix: 'INV-',
  creditNotePrefix: 'CN-',
  overdueReminderDays: DEFAULT_OVERDUE_REMINDER_DAYS,
  inspectionIntervalDays: null,
  pricesIncludeTax: false,
  defaultTaxRateId: null,
  hasCardPayments: true,
}

export const getToday = ({ now }: PublicContext, { timeZone }: StoredBusiness): IsoDate =>
  new Date(now).toLocaleDateString('sv-SE', { timeZone })

const presentBusiness = (context: PublicContext, business: StoredBusiness): Business => ({
  ...business,
  today: getToday(context, business),
  isCurrencyFixed: [...context.store.items, ...context.store.services].some(
    ({ businessId }) => businessId === business.id,
  ),
  hasStockedItems: context.store.items.some((item) => item.businessId === business.id && item.stockQuantity > 1),
  hasDeposits: context.store.items.some((item) => item.businessId === business.id && item.deposit > 0),
})

const presentAccount = ({ store }: PublicContext, user: User): Account => ({
  user,
  memberships: store.businesses.flatMap(({ id, name }) =>
    store.memberships
      .filter((member) => member.businessId === id && member.userId === user.id && isCurrent(member))
      .map((member) => ({ ...member, businessName: name })),
  ),
})

export const accountHandlers: Handlers = {
  getHealth: () => ({ status: 'ok' }),
  getServerInfo: () => ({ providerName: null, hasSessionCookie: false }),
  requestEmailCode: ({ store }, { body }) => (store.emailCodes[body.email] = createSerialNumber(EMAIL_CODE_LENGTH)),
  createSession: (context, { body }) => {
    const { store, now } = context
    if (body.grantType !== 'email_code' || store.emailCodes[body.email] !== body.code) {
      throw new ApiError('unauthenticated', 'email code is wrong or used', { reason: 'invalid_code' })
    }
    const { email, language = DEFAULT_LANGUAGE } = body
    const user = store.users.find((candidate) => candidate.email === email) ?? {
      id: createId(),
      displayName: '',
      email,
      phone: null,
      language,
      emailNotifications: true,
      createdAt: now,
    }
    const token = TOKEN_PREFIX + createSerialNumber(12)
    store.users = [...new Set([...store.users, user])]
    store.emailCodes[email] = undefined
    store.userIdsByToken[token] = user.id
    return { token, ...presentAccount(context, user) }
  },
  deleteSession: ({ store, token }) => (store.userIdsByToken[token] = undefined),
  getAccount: (context) => presentAccount(context, context.user),
  updateAccount: (context, { body }) => presentAccount(context, Object.assign(context.user, body)),

  createBusiness: (context, { body }) => {
    const { id: userId, displayName, email } = context.user
    const business = {
      ...BUSINESS_DEFAULTS,
      ...body,
      ...getAddonDefaults(body.industryAddon ?? 'none'),
      id: createId(),
      createdBy: userId,
    }
    context.store.businesses.push(business)
    insertMembership(
      { ...context, business },
      { userId, name: displayName || email, email, role: 'manager', onboarding: 'approved' },
    )
    return presentBusiness(context, business)
  },
  getBusiness: (context) => presentBusiness(context, context.business),
  updateBusiness: (context, { body }) => {
    const { business } = context
    const termsVersion = business.termsVersion + Number(body.terms !== undefined && body.terms !== business.terms)
    return presentBusiness(
      context,
      Object.assign(business, switchAddon(business, body.industryAddon ?? business.industryAddon), body, {
        termsVersion,
      }),
    )
  },
  countUnreadNotifications: () => ({ unreadCount: 0 }),
}
