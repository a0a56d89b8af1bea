import { styled } from '@mui/material'
import type { Tone } from '@rentlark/app-core'
import { getBarBorderStyle, TIMELINE_CELL_SIZE } from '@rentlark/app-core/availability'

export const TIMELINE_HEADER_HEIGHT = 72
export const ROW_PADDING = 4
export const BAR_INSET = 3

const getColor = (name: string): string => `var(--mui-palette-${name})`
const getTint = (name: string, percent: number): string =>
  `color-mix(in srgb, ${getColor(name)} ${percent}%, transparent)`

const HAIRLINE = `1px solid ${getColor('divider')}`
const ONE_LINE = { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as const

export const HATCH_PATTERN = `repeating-linear-gradient(135deg, ${getTint('outline', 45)} 0 1px, transparent 1px 6px)`

export const getBarColors = (tone: Tone): Record<string, string> => ({
  color: getColor(`tones-${tone}-text`),
  backgroundColor: getColor(`tones-${tone}-background`),
  borderStyle: getBarBorderStyle(tone),
})

/** The scroll container. Its hundreds of cells are plain elements with class names, which render faster than `sx`. */
export const TimelineViewport = styled('div')({
  maxHeight: 'max(360px, calc(100dvh - 368px))',
  overflow: 'auto',
  overflowAnchor: 'none',
  overscrollBehaviorX: 'contain',
  isolation: 'isolate',
  scrollPadding: `${TIMELINE_HEADER_HEIGHT}px 0 0 var(--label-width)`,
  userSelect: 'none',
  fontSize: '0.8125rem',
  lineHeight: 1.3,
  fontVariantNumeric: 'tabular-nums',
  '& :is(a, div):focus-visible': { outline: `2px solid ${getColor('secondary-main')}`, outlineOffset: -2 },
  small: { display: 'block', fontSize: '0.75rem', fontWeight: 400, ...ONE_LINE },

  '.row': { position: 'relative', display: 'flex', borderBottom: HAIRLINE },
  '.header': {
    position: 'sticky',
    top: 0,
    zIndex: 3,
    height: TIMELINE_HEADER_HEIGHT,
    backgroundColor: getColor('background-paper'),
  },
  '.label': {
    position: 'sticky',
    left: 0,
    zIndex: 2,
    flex: '0 0 var(--label-width)',
    minWidth: 0,
    borderRight: HAIRLINE,
    backgroundColor: getColor('background-paper'),
    a: { display: 'block', padding: '8px 12px' },
    strong: { display: 'block', fontSize: '0.875rem', fontWeight: 600, color: getColor('text-primary'), ...ONE_LINE },
    small: { color: getColor('text-secondary') },
  },
  '.label + *': { marginLeft: 'var(--skipped-width)' },
  '.header .label': {
    display: 'flex',
    alignItems: 'flex-end',
    padding: '8px 12px',
    fontWeight: 600,
    color: getColor('text-secondary'),
  },
  '.month': { position: 'absolute', top: 6, overflow: 'clip', whiteSpace: 'nowrap', fontWeight: 600 },
  '.pinned': {
    position: 'sticky',
    left: 'var(--label-width)',
    display: 'block',
    width: 'fit-content',
    maxWidth: '100%',
    padding: '0 6px',
    ...ONE_LINE,
  },
  '.column': {
    display: 'grid',
    flex: '0 0 var(--day-width)',
    alignContent: 'end',
    justifyItems: 'center',
    paddingBottom: 4,
    small: { color: getColor('text-secondary') },
    span: { width: 24, borderRadius: 12, lineHeight: '24px', textAlign: 'center', fontWeight: 600 },
    '&[data-weekend=true] span': { fontWeight: 400, color: getColor('text-secondary') },
    '&[aria-current] span': {
      fontWeight: 600,
      color: getColor('secondary-contrastText'),
      backgroundColor: getColor('secondary-main'),
    },
  },
  '.day': {
    flex: '0 0 var(--day-width)',
    overflow: 'hidden',
    borderRight: `1px solid ${getTint('divider', 60)}`,
    lineHeight: `${TIMELINE_CELL_SIZE + 2 * ROW_PADDING}px`,
    textAlign: 'center',
    whiteSpace: 'nowrap',
    color: getColor('text-secondary'),
    '&[data-weekend=true]': { backgroundColor: getTint('background-variant', 80) },
    '&[data-today=true]': { backgroundColor: getTint('secondary-main', 7) },
    '&[data-reduced=true]': { fontWeight: 700, color: getColor('text-primary') },
    '&[data-state=booked]': { color: getColor('tones-danger-text') },
    '&[data-state=buffer], &[data-state=unavailable]': { backgroundImage: HATCH_PATTERN },
    '&[data-state=free]': {
      cursor: 'pointer',
      '&:hover': { boxShadow: `inset 0 0 0 1px ${getColor('secondary-main')}` },
    },
    '&[aria-selected=true]': { color: getColor('text-primary'), backgroundColor: getTint('secondary-main', 30) },
  },
  '.bars': { position: 'absolute', top: 0, left: 'var(--label-width)' },
  '.bar': {
    position: 'absolute',
    display: 'flex',
    alignItems: 'center',
    height: TIMELINE_CELL_SIZE - 2 * BAR_INSET,
    borderWidth: 1,
    borderColor: 'color-mix(in srgb, currentColor 45%, transparent)',
    borderRadius: 6,
    lineHeight: 1.2,
    fontWeight: 600,
    textDecoration: 'none',
    // Extends the touch target to the height of the lane.
    '&::before': { content: '""', position: 'absolute', inset: `${-BAR_INSET - 1}px -2px` },
    '&:hover': { borderColor: 'currentColor' },
    '&[data-clipped-start=true]': { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
    '&[data-clipped-end=true]': { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  },
})
