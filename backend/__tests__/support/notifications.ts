import type { TestMember } from '@rentlark/dev/testing'

/** Returns the types of the member's notifications, in alphabetical order. */
export const listNotificationTypes = async (member: TestMember) =>
  (await member.listNotifications({})).data.map(({ type }) => type).sort()

export const listBillingNotificationTypes = async (member: TestMember) =>
  (await listNotificationTypes(member)).filter((type) => /^(invoice|payment)_/.test(type))
