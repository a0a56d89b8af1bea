import { calendarFeedInputSchema } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { compact, defineForm, useApi, useBusiness, useRelatedList, useTranslation, type Action } from '../..'
import { useItemSource } from '../items'
import { useCredentialPresenter, type CredentialsModel } from './use-credential-presenter'

export const useCalendarFeeds = (): CredentialsModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const api = useApi()
  const itemSource = useItemSource()
  const { secret, revealSecret, getSummary, createRevokeAction } = useCredentialPresenter('feeds')

  const form = defineForm({
    title: t('integrations.feeds.create'),
    submitLabel: t('integrations.feeds.create'),
    schema: calendarFeedInputSchema,
    initialValues: { name: business.name, itemId: '' },
    fields: {
      name: { type: 'text', label: t('common.name'), hint: t('integrations.feeds.nameHint') },
      itemId: {
        type: 'picker',
        source: itemSource,
        label: t('common.item'),
        hint: t('integrations.feeds.itemHint'),
        isOptional: true,
      },
    },
    toInput: ({ name, itemId }) => ({ name, itemId: itemId || null }),
    submit: async (body) => {
      const feed = await api.createCalendarFeed({ body })
      revealSecret(feed, feed.url)
    },
  })

  const list = useRelatedList('listCalendarFeeds', {
    title: t('businessSettings.calendar.title'),
    emptyHint: t('integrations.feeds.emptyHint'),
    actions: [{ label: form.title, icon: 'add', variant: 'primary', form }],
    query: { limit: LIMITS.pageSize },
    getSummary: (feed) => ({
      ...getSummary(feed, feed.itemName ?? t('integrations.feeds.allItems')),
      menuActions: [createRevokeAction(feed, () => api.revokeCalendarFeed({ feedId: feed.id }))],
    }),
  })

  const subscriptionUrl = secret?.value?.replace(/^https?:/, 'webcal:')
  return {
    ...list,
    icon: 'availability',
    description: t('businessSettings.calendar.description', {
      dayCount: LIMITS.calendarPastDayCount,
      eventCount: formatter.formatNumber(LIMITS.calendarEventCount),
    }),
    secret: secret && {
      ...secret,
      actions: compact<Action>([
        subscriptionUrl !== undefined && {
          label: t('integrations.feeds.subscribe'),
          icon: 'availability',
          url: subscriptionUrl,
        },
        ...secret.actions,
      ]),
    },
  }
}
