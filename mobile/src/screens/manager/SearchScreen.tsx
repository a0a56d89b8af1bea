import { useTranslation } from '@rentlark/app-core'
import { useRecordSearch } from '@rentlark/app-core/search'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { EmptyState, QueryView, RecordList, Screen, SearchInput, Section } from '../../components'
import { ScrollBody } from '../../components/ScrollBody'
import { createStylesHook, GUTTER } from '../../config/theme'

export const SearchScreen = (): ReactNode => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { searchText, setSearchText, query, emptyHint } = useRecordSearch()
  return (
    <Screen title={t('search.label')} layout="fill">
      <View style={styles.bar}>
        <SearchInput autoFocus placeholder={t('search.placeholder')} value={searchText} onChange={setSearchText} />
      </View>
      <ScrollBody>
        <QueryView query={query}>
          {(groups) =>
            groups.length === 0 ? (
              <EmptyState icon="search" hint={emptyHint} />
            ) : (
              groups.map(({ name, title, records, viewAll }) => (
                <Section key={name} title={title} actions={viewAll ? [viewAll] : []} isFlush>
                  <RecordList records={records} />
                </Section>
              ))
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  )
}

const useStyles = createStylesHook(({ border, surface }) => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
}))
