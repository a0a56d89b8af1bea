import type { EndpointInput } from '@rentlark/contract'
import { createTestEmail, loadMember, signInUser, type TestMember, type TestServer } from '@rentlark/dev/testing'

type InviteFields = Partial<EndpointInput<'createInvite', 'body'>>

export const createInvite = (manager: TestMember, fields: InviteFields = {}) =>
  manager.createInvite({ body: { name: 'Ivy Invitee', email: createTestEmail(), ...fields } })

export const redeemInvite = (user: Pick<TestMember, 'redeemInvite'>, { code }: { code: string }) =>
  user.redeemInvite({ body: { code } })

/** Returns a new user who has joined the manager's business through an invite. */
export const inviteMember = async (server: TestServer, manager: TestMember, fields?: InviteFields) => {
  const invite = await createInvite(manager, fields)
  const user = await signInUser(server, { email: invite.email })
  await redeemInvite(user, invite)
  return loadMember(user, manager.business.id)
}
