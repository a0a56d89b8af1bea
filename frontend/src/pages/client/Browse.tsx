import { Box, Paper } from '@mui/material'
import { useBrowse } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { FilterLayout, Page, QueryView, Section, ShowMoreButton } from '@/components'
import { ItemCard } from '@/components/availability/ItemCard'
import { NoItemsState } from '@/components/availability/NoItemsState'
import { RangeInputs } from '@/components/availability/RangeInputs'
import { SelectionBar } from '@/components/availability/SelectionBar'

const Browse = (): ReactNode => {
  const browse = useBrowse()
  const { query } = browse

  return (
    <Page title={browse.title} width="wide">
      <Box sx={{ maxWidth: 456 }}>
        <RangeInputs inputs={browse.dateInputs} />
      </Box>
      <FilterLayout model={browse}>
        <QueryView query={query}>
          {(cards) =>
            cards.length > 0 ? (
              <Box
                component="ul"
                aria-busy={query.isPreviousData}
                sx={{
                  display: 'grid',
                  gridTemplateColumns: 'repeat(auto-fill, minmax(250px, 1fr))',
                  gap: 2,
                  m: 0,
                  p: 0,
                  opacity: query.isPreviousData ? 0.6 : 1,
                }}
              >
                {cards.map((card) => (
                  <ItemCard key={card.key} card={card} />
                ))}
              </Box>
            ) : (
              <Section isFlush>
                <NoItemsState model={browse} icon="browse" />
              </Section>
            )
          }
        </QueryView>
        <ShowMoreButton query={query} />
        {browse.prompt && (
          <Paper elevation={8} sx={{ position: 'sticky', bottom: 16, p: 2 }}>
            <SelectionBar prompt={browse.prompt} />
          </Paper>
        )}
      </FilterLayout>
    </Page>
  )
}

export default Browse
