import { Avatar, Box, CardActionArea, Paper, Typography } from '@mui/material'
import { useWelcome } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { ActionButton, Icon, Page, RouteAnchor } from '@/components'

const Welcome = (): ReactNode => {
  const { title, description, choices, accountText, signOutAction } = useWelcome()
  return (
    <Box sx={{ pt: { sm: '8vh' } }}>
      <Page title={title} subtitle={description} width="narrow">
        <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { sm: '1fr 1fr' } }}>
          {choices.map((choice) => (
            <Paper key={choice.label} variant="outlined" sx={{ '&:hover': { borderColor: 'secondary.main' } }}>
              <CardActionArea
                component={RouteAnchor}
                nativeButton={false}
                route={choice.route}
                sx={{ height: '100%', p: { xs: 2, sm: 3 } }}
              >
                <Avatar
                  variant="rounded"
                  sx={{ width: 48, height: 48, bgcolor: 'tones.accent.background', color: 'tones.accent.text' }}
                >
                  <Icon name={choice.icon} />
                </Avatar>
                <Typography component="h2" variant="h6" sx={{ mt: 2, mb: 0.5 }}>
                  {choice.label}
                </Typography>
                <Typography variant="body2" color="textSecondary">
                  {choice.description}
                </Typography>
              </CardActionArea>
            </Paper>
          ))}
        </Box>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'center' }}>
          <Typography variant="body2" color="textSecondary" sx={{ minWidth: 0 }}>
            {accountText}
          </Typography>
          <ActionButton action={signOutAction} variant="text" />
        </Box>
      </Page>
    </Box>
  )
}

export default Welcome
