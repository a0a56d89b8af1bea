import type { Translate } from '@rentlark/lang'
import type { ListColumn } from './list-definition'

/** Returns the column that links each row to its client. */
export const createClientColumn = (t: Translate): ListColumn<{ clientId: string; clientName: string }> => ({
  key: 'client',
  label: t('common.client'),
  getCell: ({ clientId, clientName }) => ({ text: clientName, route: { name: 'client', clientId } }),
})
