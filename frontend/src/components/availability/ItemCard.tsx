import { Box, Paper, Stack, Typography } from '@mui/material'
import type { BrowseCard } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { ActionButton, MediaImage, RouteLink, StatusChip } from '..'

export const ItemCard = ({ card }: { card: BrowseCard }): ReactNode => (
  <Paper
    component="li"
    variant="outlined"
    sx={{ position: 'relative', display: 'flex', flexDirection: 'column', p: 1, '&:hover': { borderColor: 'outline' } }}
  >
    <MediaImage imageKey={card.imageKey} aspectRatio={16 / 10} />
    <Box sx={{ position: 'absolute', top: 16, left: 16, display: 'flex' }}>
      <StatusChip badge={card.badge} />
    </Box>
    <Stack sx={{ flex: 1, gap: 1, p: 1, pt: 1.5 }}>
      <Box sx={{ flex: 1 }}>
        <Typography variant="h2">
          {/* The link covers the whole card. */}
          <RouteLink
            route={card.route}
            color="inherit"
            underline="none"
            sx={{ '&::after': { content: '""', position: 'absolute', inset: 0 } }}
          >
            {card.title}
          </RouteLink>
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {card.category}
        </Typography>
      </Box>
      {card.partialAvailability && (
        <div>
          <Box sx={{ display: 'flex', gap: 0.25, mb: 0.5 }}>
            {card.partialAvailability.runs.map(({ key: isFree, startIndex, endIndex }) => (
              <Box
                key={startIndex}
                style={{ flex: endIndex - startIndex }}
                sx={{ height: 6, borderRadius: 1, bgcolor: isFree ? 'secondary.main' : 'divider' }}
              />
            ))}
          </Box>
          <Typography component="p" variant="caption" color="textSecondary">
            {card.partialAvailability.text}
          </Typography>
        </div>
      )}
      <Box
        sx={{
          display: 'flex',
          flexWrap: 'wrap',
          alignItems: 'baseline',
          justifyContent: 'space-between',
          columnGap: 1,
          fontVariantNumeric: 'tabular-nums',
        }}
      >
        <Typography sx={{ fontWeight: 600 }}>{card.rate}</Typography>
        <Typography variant="caption" color="textSecondary">
          {card.total}
        </Typography>
      </Box>
      <ActionButton action={card.action} fullWidth />
    </Stack>
  </Paper>
)
