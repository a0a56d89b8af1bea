import { compact, useTranslation, type Action, type RelatedListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { usePalette } from '../../config/theme'
import { QueryView } from '../QueryView'
import { Section } from '../Section'
import { RecordList } from './RecordList'

export const RelatedList = ({ list }: { list: RelatedListModel }): ReactNode => {
  const { title, description, emptyHint, actions = [], viewAllRoute, query } = list
  const { t } = useTranslation()
  const { textSecondary } = usePalette()
  const hasRecords = Boolean(query.data?.length)
  if (!emptyHint && !hasRecords && !query.errorMessage) {
    return null
  }
  return (
    <Section
      title={title}
      description={description}
      isFlush={hasRecords}
      actions={compact<Action>([...actions, viewAllRoute && { label: t('common.viewAll'), route: viewAllRoute }])}
    >
      <QueryView query={query}>
        {(records) =>
          hasRecords ? (
            <RecordList records={records} />
          ) : (
            <Text variant="bodyMedium" style={{ color: textSecondary }}>
              {emptyHint}
            </Text>
          )
        }
      </QueryView>
    </Section>
  )
}
