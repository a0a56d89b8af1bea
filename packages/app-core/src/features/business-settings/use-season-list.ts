import { describePercentChange, seasonInputSchema, type Season } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import {
  compact,
  defineForm,
  useApi,
  useBusiness,
  useRelatedList,
  useTranslation,
  type AnyFormDefinition,
  type Badge,
  type RelatedListModel,
} from '../..'
import { CATEGORY_SOURCE } from '../items'

const DIRECTIONS = ['increase', 'reduction'] as const

export const useSeasonList = (): RelatedListModel => {
  const { t } = useTranslation()
  const {
    business: { today },
    formatter,
  } = useBusiness()
  const api = useApi()

  const defineSeasonForm = (season?: Season): AnyFormDefinition =>
    defineForm({
      title: t(season ? 'pricing.seasons.edit' : 'pricing.seasons.add'),
      description: t('businessSettings.seasons.description'),
      schema: seasonInputSchema,
      initialValues: {
        name: season?.name ?? '',
        start: season?.start ?? '',
        end: season?.end ?? '',
        direction: season && season.percent < 0 ? 'reduction' : 'increase',
        percent: formatter.formatNumberInput(season && Math.abs(season.percent)),
        category: season?.category ?? '',
      },
      fields: {
        name: { type: 'text', label: t('common.name'), hint: t('pricing.seasons.nameHint') },
        start: { type: 'date', label: t('pricing.seasons.start') },
        end: { type: 'date', label: t('pricing.seasons.end') },
        direction: {
          type: 'choice',
          label: t('pricing.seasons.direction'),
          options: DIRECTIONS.map((value) => ({ value, label: t(`pricing.seasons.${value}`) })),
        },
        percent: { type: 'decimal', label: t('pricing.percent'), unit: '%' },
        category: {
          type: 'picker',
          label: t('items.category'),
          hint: t('pricing.seasons.categoryHint'),
          source: CATEGORY_SOURCE,
          isOptional: true,
        },
      },
      toInput: ({ direction, ...values }, { parseNumber }) => {
        const percent = parseNumber(values.percent)
        return { ...values, percent: percent && direction === 'reduction' ? -percent : percent }
      },
      validate: ({ direction, percent }, { parseNumber }) => ({
        percent:
          direction === 'reduction' && (parseNumber(percent) ?? 0) > 100 && t('validation.too_large', { limit: 100 }),
      }),
      submit: (body) => (season ? api.updateSeason({ seasonId: season.id, body }) : api.createSeason({ body })),
      successMessage: t('pricing.seasons.saved'),
    })

  return useRelatedList('listSeasons', {
    title: t('businessSettings.seasons.title'),
    emptyHint: t('pricing.seasons.emptyHint'),
    actions: [{ label: t('pricing.seasons.add'), icon: 'add', variant: 'primary', form: defineSeasonForm() }],
    query: { limit: LIMITS.seasonCount },
    getSummary: (season) => ({
      key: season.id,
      title: season.name,
      lines: [`${formatter.formatDateRange(season)} · ${season.category ?? t('pricing.seasons.allItems')}`],
      trailingText: describePercentChange(season.percent, formatter),
      badges: compact<Badge>([
        season.end < today && { label: t('pricing.seasons.ended'), tone: 'neutral' },
        season.start <= today && today <= season.end && { label: t('pricing.seasons.current'), tone: 'accent' },
      ]),
      menuActions: [
        { label: t('common.edit'), icon: 'edit', form: defineSeasonForm(season) },
        {
          label: t('common.delete'),
          icon: 'delete',
          variant: 'destructive',
          confirmation: {
            title: t('pricing.seasons.deleteTitle', { name: season.name }),
            message: t('pricing.seasons.deleteMessage'),
          },
          perform: () => api.deleteSeason({ seasonId: season.id }),
          successMessage: t('pricing.seasons.deleted'),
        },
      ],
    }),
  })
}
