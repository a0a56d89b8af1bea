import { expect, jest, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { pressButton } from './support/press-button'
import { createToken, openLink, renderApp } from './support/render-app'
import { createScriptedApi } from './support/scripted-api'

const SERVICES_LINK = 'rentlark://b/business-1/services'

test('refetches two pages of a reopened list, however many the last visit loaded', async () => {
  const listServices = jest.fn(({ query }: { query?: unknown }) => {
    const { cursor = '1' } = query as { cursor?: string }
    const service = { id: cursor, name: `Service ${cursor}`, price: 100, per: 'day' }
    return { data: [service], nextCursor: String(Number(cursor) + 1) }
  })
  await renderApp({
    createApi: () => createScriptedApi({ listServices }),
    token: createToken(),
    route: { name: 'items', businessId: 'business-1' },
  })
  await openLink(SERVICES_LINK)
  for (const pageNumber of [2, 3, 4]) {
    await pressButton('Show more')
    await screen.findByText(`Service ${pageNumber}`)
  }
  await pressButton('Back')
  listServices.mockClear()

  await openLink(SERVICES_LINK)

  expect(await screen.findByText('Service 2')).toBeOnTheScreen()
  expect(listServices).toHaveBeenCalledTimes(2)
})
