import { styled } from '@mui/material'
import { arePropsDeeplyEqual, type Cell } from '@rentlark/app-core'
import { memo, type ReactNode } from 'react'
import { MediaImage } from './MediaImage'
import { RouteLink } from './RouteLink'
import { StatusChips } from './StatusChip'

// A page of a list has about 200 cells, and `sx` would compute the styles of each.
const Frame = styled('div')({
  display: 'flex',
  alignItems: 'center',
  gap: 12,
  minWidth: 0,
  font: 'var(--mui-font-body2)',
  fontVariantNumeric: 'inherit',
})
const SecondaryText = styled('div')({ font: 'var(--mui-font-caption)', color: 'var(--mui-palette-text-secondary)' })

const CellContent = ({ cell: { text, secondaryText, route, badges, imageKey } }: { cell: Cell }): ReactNode => (
  <Frame>
    {imageKey !== undefined && <MediaImage imageKey={imageKey} width={40} />}
    <div style={{ minWidth: 0, whiteSpace: 'pre-line' }}>
      {text && (
        <div className="text">
          {route ? (
            <RouteLink route={route} style={{ fontWeight: 600 }}>
              {text}
            </RouteLink>
          ) : (
            text
          )}
        </div>
      )}
      <StatusChips badges={badges} />
      {secondaryText && <SecondaryText>{secondaryText}</SecondaryText>}
      {!text && !secondaryText && !badges?.length && <SecondaryText>–</SecondaryText>}
    </div>
  </Frame>
)

/** The content of a table cell, or the value of a detail row. */
export const CellView = memo(CellContent, arePropsDeeplyEqual)
