import { describe, expect, test } from '@jest/globals'
import { DAY_MS } from '@rentlark/domain'
import { createClient, createManager, signInUser } from '@rentlark/dev/testing'
import { createInvite, redeemInvite } from './support/members'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()
const INVALID_INVITE = { status: 410, code: 'invite_invalid' }
const EMAIL_MISMATCH = { status: 403, details: { reason: 'invite_email_mismatch' } }

describe('creating', () => {
  test('mails a code without look-alike characters, and its link', async () => {
    const invite = await createInvite(await createManager(server))

    const mail = await server.takeMail(invite.email)

    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
    expect(invite.shareUrl).toBe(`${server.url}/invite/${invite.code}`)
    expect(invite.expiresAt - invite.createdAt).toBe(14 * DAY_MS)
    expect(mail.subject).toBe('Your invite from Harbour Hire')
    expect(mail.text).toContain(`\n${invite.code}\n`)
    expect(mail.html).toContain(`href="${invite.shareUrl}"`)
  })

  test("keeps a business's name as text in the mail's headers and HTML", async () => {
    const name = '"Hire" <b@example.test>\r\nBcc: c@example.test'
    const manager = await createManager(server, { name })
    await manager.updateBusiness({ body: { email: 'desk@example.test' } })
    const { email } = await createInvite(manager)

    const mail = await server.takeMail(email)

    expect([mail.recipients, mail.headers.has('bcc')]).toEqual([[email], false])
    expect(mail.replyTo?.value).toMatchObject([{ address: 'desk@example.test' }])
    expect(mail.subject).toMatch(/^Your invite from "Hire" <b@example.test> +Bcc: c@example.test$/)
    expect(mail.html).not.toContain('<b@')
  })

  test("writes in the recipient's language, and in the sender's for an unknown address", async () => {
    const manager = await createManager(server, {}, { language: 'de' })
    const { user } = await signInUser(server, { language: 'en' })

    const { email } = await createInvite(manager)
    await createInvite(manager, { email: user.email })

    expect((await server.takeMail(email)).subject).toBe('Ihre Einladung von Harbour Hire')
    expect((await server.takeMail(user.email)).subject).toBe('Your invite from Harbour Hire')
  })

  test('refuses a record that has an account or is in another business, and a manager invite for a record', async () => {
    const manager = await createManager(server)
    const { membershipId } = await createClient(server, manager)

    await expect(createInvite(manager, { membershipId })).rejects.toMatchObject({ status: 409 })
    await expect(createInvite(await createManager(server), { membershipId })).rejects.toMatchObject({ status: 404 })
    await expect(createInvite(manager, { membershipId, role: 'manager' })).rejects.toMatchObject({ status: 422 })
  })

  test('returns 429 after 500 invite mails in a day', async () => {
    const manager = await createManager(server)
    const { rateLimiter } = server.createContext()
    await Promise.all(Array.from({ length: 499 }, () => rateLimiter.consume('invitesPerBusiness', manager.business.id)))

    const { id: inviteId } = await createInvite(manager)

    await expect(createInvite(manager)).rejects.toMatchObject({ status: 429, details: { limit: 500 } })
    await expect(manager.resendInvite({ inviteId })).rejects.toMatchObject({ status: 429 })
    expect((await manager.listInvites()).data).toHaveLength(1)
  })
})

describe('redeeming', () => {
  test('makes any account an invited client after the link was opened, ignoring case, spaces and hyphens', async () => {
    const manager = await createManager(server)
    const { code, shareUrl } = await createInvite(manager, { phone: '+44 20 7946 0123' })
    const user = await signInUser(server)
    await fetch(shareUrl)

    const membership = await redeemInvite(user, { code: ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase() })

    expect(membership).toMatchObject({
      role: 'client',
      onboarding: 'invited',
      name: 'Ivy Invitee',
      email: user.user.email,
      phone: '+44 20 7946 0123',
    })
    expect((await user.getAccount()).user).toMatchObject({ displayName: 'Ivy Invitee', phone: '+44 20 7946 0123' })
    expect((await manager.listInvites()).data).toMatchObject([{ status: 'used', membershipId: membership.id }])
    await expect(redeemInvite(user, { code })).rejects.toMatchObject(INVALID_INVITE)
  })

  test('admits one of several concurrent users', async () => {
    const invite = await createInvite(await createManager(server))
    const users = await Promise.all([1, 2, 3].map(() => signInUser(server)))

    expect(await listOutcomes(users.map((user) => redeemInvite(user, invite)))).toEqual([
      'invite_invalid',
      'invite_invalid',
      'ok',
    ])
  })

  test("does not use the code up on an existing member's attempt, even a concurrent one", async () => {
    const manager = await createManager(server)
    const invites = [await createInvite(manager), await createInvite(manager)]
    const user = await signInUser(server)
    await expect(redeemInvite(manager, invites[0]!)).rejects.toMatchObject({
      status: 409,
      details: { reason: 'already_member' },
    })

    expect(await listOutcomes(invites.map((invite) => redeemInvite(user, invite)))).toEqual([
      'invalid_transition',
      'ok',
    ])
    expect((await manager.listInvites({ query: { status: 'open' } })).data).toHaveLength(1)
  })

  test('requires the matching email for a manager invite', async () => {
    const user = await signInUser(server)
    const invite = await createInvite(await createManager(server), {
      role: 'manager',
      email: user.user.email.toUpperCase(),
    })

    await expect(redeemInvite(await signInUser(server), invite)).rejects.toMatchObject(EMAIL_MISMATCH)
    expect(await redeemInvite(user, invite)).toMatchObject({ role: 'manager' })
  })

  test('joins the named record, keeps its name and onboarding state, and revokes its other invites', async () => {
    const manager = await createManager(server)
    const user = await signInUser(server)
    const { id: userId, email } = user.user
    const { id: membershipId } = await manager.createMembership({ body: { name: 'Walter Walk-in' } })
    await manager.approveOnboarding({ membershipId })
    await createInvite(manager, { membershipId, email })
    const invite = await createInvite(manager, { membershipId, email, phone: '555 0100' })

    await expect(redeemInvite(await signInUser(server), invite)).rejects.toMatchObject(EMAIL_MISMATCH)
    expect(await redeemInvite(user, invite)).toMatchObject({
      id: membershipId,
      userId,
      email,
      name: 'Walter Walk-in',
      phone: '555 0100',
      onboarding: 'approved',
    })
    expect((await manager.listInvites({ query: { status: 'open' } })).data).toEqual([])
  })

  test.each(['before', 'after'])('joins a record with the same email that was added %s the invite', async (order) => {
    const manager = await createManager(server)
    const user = await signInUser(server)
    const { email } = user.user
    const earlyInvite = order === 'after' ? await createInvite(manager, { email }) : undefined
    const { id } = await manager.createMembership({ body: { name: 'Walter Walk-in', email } })
    const invite = earlyInvite ?? (await createInvite(manager, { email }))

    await expect(redeemInvite(await signInUser(server), invite)).rejects.toMatchObject(EMAIL_MISMATCH)
    expect(await redeemInvite(user, invite)).toMatchObject({ id })
  })

  test('returns 429 after 10 wrong codes, and does not count a correct one', async () => {
    const user = await signInUser(server)
    await redeemInvite(user, await createInvite(await createManager(server)))

    const outcomes = await listOutcomes(Array.from({ length: 11 }, () => redeemInvite(user, { code: '00000000' })))

    expect(outcomes).toEqual([...Array(10).fill('invite_invalid'), 'rate_limited'])
    await expect(redeemInvite(user, await createInvite(await createManager(server)))).rejects.toMatchObject({
      status: 429,
    })
  })
})

test('expires after 14 days, and works again once it is resent', async () => {
  const manager = await createManager(server)
  const user = await signInUser(server)
  const invite = await createInvite(manager)
  await server.takeMail(invite.email)
  server.clock.advanceTime(14 * DAY_MS)
  await expect(redeemInvite(user, invite)).rejects.toMatchObject(INVALID_INVITE)
  expect((await manager.listInvites()).data).toMatchObject([{ status: 'open', isExpired: true }])

  await manager.resendInvite({ inviteId: invite.id })

  expect((await server.takeMail(invite.email)).text).toContain(invite.code)
  expect(await redeemInvite(user, invite)).toMatchObject({ role: 'client' })
  await expect(manager.revokeInvite({ inviteId: invite.id })).rejects.toMatchObject({ status: 409 })
})

test('can be neither redeemed nor resent once it is revoked', async () => {
  const manager = await createManager(server)
  const invite = await createInvite(manager)

  expect(await manager.revokeInvite({ inviteId: invite.id })).toMatchObject({ status: 'revoked' })

  await expect(redeemInvite(await signInUser(server), invite)).rejects.toMatchObject(INVALID_INVITE)
  await expect(manager.resendInvite({ inviteId: invite.id })).rejects.toMatchObject({ status: 409 })
})
