import { Box, Typography, type SxProps } from '@mui/material'
import { useInvitedClient, useInviteForm, type CopyableValue } from '@rentlark/app-core/invites'
import type { Membership } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { ActionBar, ActionButton, FormPage, NoticeView, Page, QueryView, Section } from '@/components'

const BACK_ROUTE = { name: 'clients' } as const
const CODE_STYLE = {
  color: 'secondary.main',
  font: '600 2rem ui-monospace, Menlo, Consolas, monospace',
  letterSpacing: '0.15em',
}

const CopyableField = ({
  value: { label, text, copyAction },
  textStyle,
}: {
  value: CopyableValue
  textStyle?: SxProps
}): ReactNode => (
  <Box
    role="group"
    aria-label={label}
    sx={{
      display: 'flex',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 1.5,
      p: 2,
      borderRadius: 1,
      bgcolor: 'background.variant',
    }}
  >
    <Box sx={{ flex: '1 1 240px', minWidth: 0 }}>
      <Typography variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Typography sx={{ userSelect: 'all', ...textStyle }}>{text}</Typography>
    </Box>
    <ActionButton action={copyAction} />
  </Box>
)

const InviteForm = ({ client }: { client: Membership | null }): ReactNode => {
  const { form, sentInvite } = useInviteForm(client)
  if (!sentInvite) {
    return <FormPage form={form} backRoute={BACK_ROUTE} />
  }
  return (
    <Page title={form.title} backRoute={BACK_ROUTE} width="narrow">
      <NoticeView notice={sentInvite.notice} />
      <Section>
        <CopyableField value={sentInvite.code} textStyle={CODE_STYLE} />
        <CopyableField value={sentInvite.link} />
        <Typography variant="body2" color="textSecondary">
          {sentInvite.validity}
        </Typography>
      </Section>
      <ActionBar actions={[...sentInvite.actions, ...sentInvite.secondaryActions]} />
    </Page>
  )
}

const NewInvite = (): ReactNode => (
  <QueryView query={useInvitedClient()}>{(client) => <InviteForm client={client} />}</QueryView>
)

export default NewInvite
