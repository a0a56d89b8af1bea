import type { Translate } from '@rentlark/lang'
import type { ListColumn } from './list-definition'

/** Returns the column that links each row to its client. */
export const createClientColumn = (
  t: Translate,
  flex?: number,
): ListColumn<{ clientId: string; clientName: string }> => ({
  key: 'client',
  label: t('common.client'),
  flex,
  getCell: ({ clientId, clientName }) => ({ text: clientName, route: { name: 'client', clientId } }),
})
