/** @jest-environment jsdom */
import { expect, jest, test } from '@jest/globals'
import type { AccountMembership } from '@rentlark/contract'
import { loadTranslator } from '@rentlark/lang'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react'
import { getStartRoute, RuntimeContext, TranslationContext, useApiQuery, useNotificationButton } from '../src'
import { advanceTime, createAccount, createTestDevice } from './support/test-device'

const translation = { ...(await loadTranslator('en')), locale: 'en-US' }

test.each([
  [null, 'vans'],
  ['events', 'events'],
])('with activeBusinessId %s, the start route is in businessId %s', (activeBusinessId, businessId) => {
  const memberships = [
    { businessId: 'events', role: 'client' },
    { businessId: 'vans', role: 'manager' },
  ] as AccountMembership[]

  expect(getStartRoute({ ...createAccount(), memberships }, activeBusinessId)).toEqual({ name: 'home', businessId })
})

test('refetches the open screen only when the unread count rises', async () => {
  jest.useFakeTimers()
  const { handlers, startApp } = createTestDevice()
  handlers.countUnreadNotifications = () => ({ unreadCount: 0 })
  handlers.getMembership = () => ({ onboarding: 'submitted' })
  const runtime = await startApp()
  const useScreen = () => [
    useNotificationButton().count,
    useApiQuery('getMembership', { membershipId: 'client-1' }).data?.onboarding,
  ]
  const { result } = renderHook(useScreen, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <TranslationContext value={translation}>{children}</TranslationContext>
        </QueryClientProvider>
      </RuntimeContext>
    ),
  })
  const waitForPoll = async (): Promise<void> => {
    await act(() => advanceTime(30_000))
    await act(() => advanceTime(1000))
  }
  await waitForPoll()

  handlers.getMembership = () => ({ onboarding: 'approved' })
  await waitForPoll()
  expect(result.current).toEqual([0, 'submitted'])

  handlers.countUnreadNotifications = () => ({ unreadCount: 1 })
  await waitForPoll()
  expect(result.current).toEqual([1, 'approved'])
})
