import { Divider, Typography } from '@mui/material'
import { useTranslation, type RelatedListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { QueryView } from './QueryView'
import { RecordList } from './RecordList'
import { Section } from './Section'

export const RelatedList = ({ list }: { list: RelatedListModel }): ReactNode => {
  const { t } = useTranslation()
  const { title, description, emptyHint, actions = [], viewAllRoute, query } = list
  if (!emptyHint && !query.data?.length && !query.errorMessage) {
    return null
  }

  return (
    <Section
      title={title}
      description={description}
      actions={viewAllRoute ? [...actions, { label: t('common.viewAll'), route: viewAllRoute }] : actions}
      isFlush
    >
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
