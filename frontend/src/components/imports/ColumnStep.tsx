import ArrowIcon from '@mui/icons-material/ArrowForwardOutlined'
import UnusedIcon from '@mui/icons-material/BlockOutlined'
import { Avatar, Box, Checkbox, FormControlLabel, TextField, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useColumnStep, type ColumnStepModel, type ImportDraft, type ImportWizard } from '@rentlark/app-core/imports'
import type { ReactNode } from 'react'
import { ActionButton, Columns, Section } from '@/components'
import { SelectInput } from '@/components/form/SelectInput'
import { FileButton } from './FileButton'
import { StepFooter } from './StepFooter'

const ColumnRow = ({ letter, header, samples, isUsed, control }: ColumnStepModel['columns'][number]): ReactNode => {
  const StateIcon = isUsed ? ArrowIcon : UnusedIcon
  return (
    <Box
      component="li"
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'auto minmax(0, 1fr)', sm: 'auto minmax(0, 1fr) auto 260px' },
        alignItems: 'center',
        columnGap: 1.5,
        rowGap: 2,
        px: 2,
        py: 1.75,
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <Avatar
        variant="rounded"
        sx={{ width: 32, height: 32, typography: 'h3', bgcolor: 'background.variant', color: 'text.secondary' }}
      >
        {letter}
      </Avatar>
      <Box>
        <Typography noWrap color={isUsed ? 'textPrimary' : 'textSecondary'} sx={{ fontWeight: 600 }}>
          {header}
        </Typography>
        <Typography noWrap variant="body2" color="textSecondary">
          {samples}
        </Typography>
      </Box>
      <StateIcon
        fontSize="small"
        sx={{ display: { xs: 'none', sm: 'block' }, color: isUsed ? 'secondary.main' : 'text.secondary' }}
      />
      <Box sx={{ gridColumn: { xs: '1 / -1', sm: 'auto' } }}>
        <SelectInput {...control} />
      </Box>
    </Box>
  )
}

export const ColumnStep = ({ wizard, draft }: { wizard: ImportWizard; draft: ImportDraft }): ReactNode => {
  const { t } = useTranslation()
  const { fileSummary, sourceControl, columns, defaultControls, approvalControl, continueAction } = useColumnStep(
    wizard,
    draft,
  )

  const aside = (
    <>
      {defaultControls.length > 0 && (
        <Section title={t('imports.columns.missing')} description={t('imports.columns.missingHint')}>
          {defaultControls.map(({ key, onChange, ...control }) => (
            <TextField key={key} {...control} onChange={(event) => onChange(event.target.value)} />
          ))}
        </Section>
      )}
      {approvalControl && (
        <Section>
          <FormControlLabel
            label={approvalControl.label}
            control={
              <Checkbox
                checked={approvalControl.isChecked}
                onChange={(_event, isChecked) => approvalControl.onChange(isChecked)}
              />
            }
          />
        </Section>
      )}
      <Section title={draft.file.name} description={fileSummary} isFlush={!sourceControl}>
        {sourceControl && <SelectInput {...sourceControl} disabled={wizard.pendingFileName !== null} />}
      </Section>
    </>
  )

  return (
    <>
      <Columns aside={aside}>
        <Section title={t('imports.columns.title')} description={t('imports.columns.hint')} isFlush>
          <Box component="ul" sx={{ m: 0, p: 0 }}>
            {columns.map((column) => (
              <ColumnRow key={column.letter} {...column} />
            ))}
          </Box>
        </Section>
      </Columns>
      <StepFooter>
        <FileButton variant="outlined" label={t('imports.file.change')} onSelect={wizard.checkFile} />
        <ActionButton action={continueAction} />
      </StepFooter>
    </>
  )
}
