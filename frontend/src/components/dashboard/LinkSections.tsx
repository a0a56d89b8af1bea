import CheckCircleIcon from '@mui/icons-material/CheckCircle'
import ChevronRightIcon from '@mui/icons-material/ChevronRight'
import CircleIcon from '@mui/icons-material/RadioButtonUnchecked'
import { Divider, ListItemButton, ListItemText, Typography } from '@mui/material'
import type { DashboardSummary, SetupChecklistModel } from '@rentlark/app-core/dashboard'
import type { Route } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Icon, RouteAnchor, Section, StatusChip } from '@/components'

const LinkRow = ({ route, children }: { route: Route; children: ReactNode }): ReactNode => (
  <ListItemButton
    component={RouteAnchor}
    route={route}
    sx={{ gap: 1.5, minHeight: 56, pr: 1, borderTop: 1, borderColor: 'divider', borderRadius: 0 }}
  >
    {children}
    <ChevronRightIcon fontSize="small" color="action" />
  </ListItemButton>
)

export const ReviewSection = ({
  review: { title, emptyHint, counts },
}: Pick<DashboardSummary, 'review'>): ReactNode => (
  <Section title={title} isFlush>
    {counts.map(({ label, value, icon, tone, route }) => (
      <LinkRow key={label} route={route}>
        <Icon name={icon} color="action" />
        <ListItemText primary={label} />
        <StatusChip badge={{ label: value, tone }} />
      </LinkRow>
    ))}
    {counts.length === 0 && (
      <>
        <Divider />
        <Typography variant="body2" color="textSecondary" sx={{ px: 2, py: 2.5 }}>
          {emptyHint}
        </Typography>
      </>
    )}
  </Section>
)

export const SetupChecklist = ({
  checklist: { title, description, actions, steps },
}: {
  checklist: SetupChecklistModel
}): ReactNode => (
  <Section title={title} description={description} actions={actions} isFlush>
    {steps.map(({ label, hint, isDone, route }) => (
      <LinkRow key={label} route={route}>
        {isDone ? <CheckCircleIcon color="secondary" /> : <CircleIcon color="action" />}
        <ListItemText primary={label} secondary={hint} />
      </LinkRow>
    ))}
  </Section>
)
