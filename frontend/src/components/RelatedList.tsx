import { Divider, Typography } from '@mui/material'
import { useRelatedSection, type RelatedListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { QueryView } from './QueryView'
import { RecordList } from './RecordList'
import { Section } from './Section'

export const RelatedList = ({ list }: { list: RelatedListModel }): ReactNode => {
  const section = useRelatedSection(list)
  const { emptyHint, query } = list
  if (!section) {
    return null
  }

  return (
    <Section {...section} isFlush>
      <Divider />
      <QueryView query={query}>
        {(records) =>
          records.length > 0 ? (
            <RecordList records={records} />
          ) : (
            <Typography variant="body2" color="textSecondary" sx={{ px: 2, py: 2.5 }}>
              {emptyHint}
            </Typography>
          )
        }
      </QueryView>
    </Section>
  )
}
