import { Box, Stack, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import type { InspectionComparison } from '@rentlark/app-core/inspections'
import type { ReactNode } from 'react'
import { CellView, ImageGallery, Section } from '@/components'

const COLUMNS_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(2, minmax(0, 1fr))',
  columnGap: { xs: 1.5, sm: 2 },
}

/** The pickup in the left column, and the return in the right. */
export const ComparisonSection = ({
  comparison: { title, sides, rows, footnote },
}: {
  comparison: InspectionComparison
}): ReactNode => {
  const { t } = useTranslation()
  return (
    <Section title={title}>
      <Box sx={COLUMNS_STYLE}>
        {sides.map((side) => (
          <Stack key={side.title} sx={{ gap: 1 }}>
            <div>
              <Typography variant="h3">{side.title}</Typography>
              <Typography variant="caption" color="textSecondary">
                {side.time}
              </Typography>
            </div>
            <ImageGallery imageKeys={side.imageKeys} label={side.title} size="column" />
            {side.photoHint && (
              <Typography
                variant="body2"
                color="textSecondary"
                sx={{
                  display: 'grid',
                  placeItems: 'center',
                  aspectRatio: 4 / 3,
                  p: 1,
                  borderRadius: 1,
                  bgcolor: 'background.variant',
                  textAlign: 'center',
                }}
              >
                {side.photoHint}
              </Typography>
            )}
            {side.notes && (
              <Typography variant="body2" sx={{ whiteSpace: 'pre-wrap' }}>
                {side.notes}
              </Typography>
            )}
          </Stack>
        ))}
      </Box>
      {rows.map(({ label, cells }) => (
        <Box key={label} sx={{ ...COLUMNS_STYLE, rowGap: 0.5, pt: 1.5, borderTop: 1, borderColor: 'divider' }}>
          <Typography variant="body2" color="textSecondary" sx={{ gridColumn: '1 / -1' }}>
            {label}
          </Typography>
          {cells.map((cell, index) => (
            <div key={index} role="group" aria-label={[label, sides[index]?.title].join(t('common.separators.clause'))}>
              <CellView cell={cell} />
            </div>
          ))}
        </Box>
      ))}
      {footnote && (
        <Typography variant="body2" color="textSecondary">
          {footnote}
        </Typography>
      )}
    </Section>
  )
}
