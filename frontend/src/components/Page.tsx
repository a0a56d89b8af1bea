import ArrowBackIcon from '@mui/icons-material/ArrowBack'
import { Box, IconButton, Stack, Typography } from '@mui/material'
import { useNavigation, useTranslation, type Action, type Badge } from '@rentlark/app-core'
import type { Route } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { PageLevelContext } from '@/context/page-level-context'
import { useDocumentTitle } from '@/hooks/use-document-title'
import { ActionBar } from './ActionBar'
import { ActionMenu } from './ActionMenu'
import { StatusChips } from './StatusChip'

const MAX_WIDTHS = { narrow: 680, medium: 1160, wide: 1600 }

const HEADING_STYLE = { display: 'flex', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 2, rowGap: 1.5 }
/** In spacing units. */
const MENU_WIDTH = 6.5
// The menu button stays in the corner when the other buttons wrap below the title.
const MENU_STYLE = { position: 'relative', pr: MENU_WIDTH, '& > button': { position: 'absolute', top: 0, right: 0 } }

export interface PageProps {
  title: string
  subtitle?: ReactNode
  badges?: Badge[]
  actions?: Action[]
  menuActions?: Action[]
  /** Adds a Back button, which opens this route if there is no previous page. */
  backRoute?: Route
  width?: keyof typeof MAX_WIDTHS
  children?: ReactNode
}

/** A heading with actions, above a column of `children`. */
export const Page = ({
  title,
  subtitle,
  badges,
  actions = [],
  menuActions = [],
  backRoute,
  width = 'medium',
  children,
}: PageProps): ReactNode => {
  const { t } = useTranslation()
  const { goBack } = useNavigation()
  const hasMenu = menuActions.length > 0
  useDocumentTitle(title)

  return (
    <Stack sx={{ gap: 2, maxWidth: MAX_WIDTHS[width], mx: 'auto' }}>
      <Box sx={[HEADING_STYLE, hasMenu && MENU_STYLE]}>
        <Box
          sx={{
            display: 'flex',
            flex: actions.length > 0 ? { xs: '1 1 auto', sm: '1 1 280px' } : 1,
            alignItems: 'flex-start',
            gap: 0.5,
            minWidth: 0,
          }}
        >
          {backRoute && (
            <IconButton
              aria-label={t('common.back')}
              edge="start"
              onClick={() => goBack(backRoute)}
              sx={{ displayPrint: 'none' }}
            >
              <ArrowBackIcon />
            </IconButton>
          )}
          <Box sx={{ minWidth: 0 }}>
            <Box
              sx={{
                display: 'flex',
                flexWrap: 'wrap',
                alignItems: 'center',
                columnGap: 1.5,
                rowGap: 0.5,
                minHeight: TOUCH_TARGET_SIZE,
                py: 0.75,
              }}
            >
              <Typography variant="h1" sx={{ minWidth: 0, hyphens: 'auto', hyphenateLimitChars: '14' }}>
                {title}
              </Typography>
              <StatusChips badges={badges} />
            </Box>
            {subtitle && (
              <Typography component="div" color="textSecondary">
                {subtitle}
              </Typography>
            )}
          </Box>
        </Box>
        {actions.length > 1 ? (
          <Box sx={{ flex: { xs: '1 1 100vw', sm: 'initial' }, mr: { xs: hasMenu ? -MENU_WIDTH : 0, sm: 0 } }}>
            <ActionBar actions={actions} isStretched />
          </Box>
        ) : (
          <ActionBar actions={actions} />
        )}
        <ActionMenu actions={menuActions} />
      </Box>
      <PageLevelContext value={false}>{children}</PageLevelContext>
    </Stack>
  )
}
