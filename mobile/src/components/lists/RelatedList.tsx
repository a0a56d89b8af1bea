import { useRelatedSection, type RelatedListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { usePalette } from '../../config/theme'
import { QueryView } from '../QueryView'
import { Section } from '../Section'
import { RecordList } from './RecordList'

export const RelatedList = ({ list }: { list: RelatedListModel }): ReactNode => {
  const { emptyHint, query } = list
  const section = useRelatedSection(list)
  const { textSecondary } = usePalette()
  const hasRecords = Boolean(query.data?.length)
  if (!section) {
    return null
  }
  return (
    <Section {...section} isFlush={hasRecords}>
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
