import { Box, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import type { AuditEntry } from '@rentlark/app-core/audit'
import type { ChangeContent, SentencePart } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { RouteLink } from '../RouteLink'

// A dot beside the first line of each entry, and a line down to the next dot.
const ENTRY_STYLE = {
  position: 'relative',
  pl: 3,
  overflowWrap: 'anywhere',
  '&::before': {
    content: '""',
    position: 'absolute',
    top: 6,
    left: 0,
    width: 9,
    height: 9,
    borderRadius: '50%',
    bgcolor: 'outline',
  },
  '&:first-of-type::before': { bgcolor: 'secondary.main' },
  '&:not(:last-of-type)': {
    pb: 2,
    '&::after': { content: '""', position: 'absolute', top: 19, bottom: -2, left: 4, width: '1px', bgcolor: 'divider' },
  },
}

const PartView = ({ text, isName, route }: SentencePart): ReactNode =>
  route ? (
    <RouteLink route={route} underline="always" sx={{ fontWeight: 600 }}>
      {text}
    </RouteLink>
  ) : (
    <Box component="span" sx={isName ? { fontWeight: 600 } : undefined}>
      {text}
    </Box>
  )

const ChangeView = ({ label, from, to }: ChangeContent): ReactNode => {
  const { t } = useTranslation()
  return (
    <Typography variant="body2" color="textSecondary" sx={{ mt: 0.25 }}>
      {t('common.labeledValue', { label, value: '' })}
      {from !== null && (
        <>
          <del>{from}</del>
          {' → '}
        </>
      )}
      <Box component="span" sx={{ color: 'text.primary' }}>
        {to}
      </Box>
    </Typography>
  )
}

export const AuditTrail = ({ entries }: { entries: AuditEntry[] }): ReactNode => (
  <Box component="ol" sx={{ m: 0, p: 0, listStyle: 'none', containerType: 'inline-size' }}>
    {entries.map(({ key, sentence, changes, time }) => (
      <Box
        key={key}
        component="li"
        sx={{ ...ENTRY_STYLE, '@container (min-width: 560px)': { display: 'flex', gap: 2 } }}
      >
        <Box sx={{ flex: 1 }}>
          <Typography variant="body2">
            {sentence.map((part, index) => (
              <PartView key={index} {...part} />
            ))}
          </Typography>
          {changes.map((change, index) => (
            <ChangeView key={index} {...change} />
          ))}
        </Box>
        <Typography component="p" variant="caption" color="textSecondary" sx={{ fontVariantNumeric: 'tabular-nums' }}>
          {time}
        </Typography>
      </Box>
    ))}
  </Box>
)
