import { buildRoutePath, type Item } from '@rentlark/contract'
import { ADDONS, getItemIdentifier } from '@rentlark/domain'
import { loadTranslator, type Language } from '@rentlark/lang'
import { getPageSize, renderLabelPdf, type PdfFile } from '.'
import type { BusinessContext } from '../context'

/** Each label's code holds the address of its item's page. */
export const renderItemLabels = async (
  context: BusinessContext,
  items: Item[],
  language: Language,
): Promise<PdfFile> => {
  const { config, business, now } = context
  const { t } = await loadTranslator(language)
  return renderLabelPdf(context, {
    title: t('pdf.labels.title'),
    language,
    pageSize: getPageSize(business.currency),
    createdAt: now,
    labels: items.map((item) => ({
      url: config.publicUrl + buildRoutePath({ name: 'item', itemId: item.id }, business.id),
      title: item.name,
      subtitle: getItemIdentifier(ADDONS[business.industryAddon], item) ?? '',
      footnote: business.name,
    })),
  })
}
