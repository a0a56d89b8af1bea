import CheckIcon from '@mui/icons-material/CheckOutlined'
import { Avatar, Box, LinearProgress, Stack, Typography } from '@mui/material'
import { useFormatter, useTranslation } from '@rentlark/app-core'
import { useImportProgress, type ImportWizard } from '@rentlark/app-core/imports'
import type { ImportResult } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { ActionButton, Section } from '@/components'

const CenteredPanel = ({ children }: { children: ReactNode }): ReactNode => (
  <Section>
    <Stack
      sx={{
        alignItems: 'center',
        gap: 2.5,
        width: '100%',
        maxWidth: 480,
        mx: 'auto',
        py: { xs: 3, sm: 6 },
        textAlign: 'center',
      }}
    >
      {children}
    </Stack>
  </Section>
)

export const ProgressStep = ({ wizard }: { wizard: ImportWizard }): ReactNode => {
  const { t } = useTranslation()
  const { label, percent, percentText } = useImportProgress(wizard.uploadFraction)
  return (
    <CenteredPanel>
      <Box sx={{ display: 'flex', justifyContent: 'space-between', alignItems: 'baseline', width: '100%' }}>
        <Typography role="status" variant="h2" component="p">
          {label}
        </Typography>
        <Typography color="textSecondary" sx={{ fontVariantNumeric: 'tabular-nums' }}>
          {percentText}
        </Typography>
      </Box>
      <LinearProgress
        variant="determinate"
        color="secondary"
        value={percent}
        aria-label={label}
        sx={{ width: '100%', height: 8, borderRadius: 1 }}
      />
      <Typography variant="body2" color="textSecondary">
        {t('imports.progress.hint')}
      </Typography>
    </CenteredPanel>
  )
}

export const ResultStep = ({
  wizard: { resource, openStep },
  result,
}: {
  wizard: ImportWizard
  result: ImportResult
}): ReactNode => {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  return (
    <CenteredPanel>
      <Avatar sx={{ width: 56, height: 56, bgcolor: 'tones.success.background', color: 'tones.success.text' }}>
        <CheckIcon />
      </Avatar>
      <Typography variant="h2">{t('imports.result.title')}</Typography>
      <Box component="dl" sx={{ display: 'flex', gap: 6, m: 0 }}>
        {(['created', 'updated'] as const).map((key) => (
          <Stack key={key} direction="column-reverse">
            <Typography component="dt" variant="body2" color="textSecondary">
              {t(`imports.result.${key}`)}
            </Typography>
            <Typography component="dd" variant="h1">
              {formatNumber(result[`${key}Count`])}
            </Typography>
          </Stack>
        ))}
      </Box>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'center', gap: 1 }}>
        <ActionButton
          action={{ label: t(`imports.result.view.${resource}`), variant: 'primary', route: { name: resource } }}
        />
        <ActionButton
          action={{
            label: t('imports.result.again'),
            isAvailableOffline: true,
            perform: () => openStep({ step: 'file' }),
          }}
        />
      </Box>
    </CenteredPanel>
  )
}
