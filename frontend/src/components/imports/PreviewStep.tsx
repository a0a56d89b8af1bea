import ErrorIcon from '@mui/icons-material/ErrorOutlineOutlined'
import {
  Box,
  FormControlLabel,
  ListItemText,
  Radio,
  RadioGroup,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import {
  usePreviewStep,
  type ImportDraft,
  type ImportWizard,
  type PreviewStepModel,
  type SelectControl,
} from '@rentlark/app-core/imports'
import type { ReactNode } from 'react'
import { ActionButton, NoticeView, Section } from '@/components'
import { FileButton } from './FileButton'
import { StepFooter } from './StepFooter'

const INVALID_STYLE = { bgcolor: 'tones.danger.background', color: 'tones.danger.text' }

const Question = ({
  label,
  helperText,
  options,
  value,
  onChange,
  isDisabled,
}: SelectControl & { isDisabled: boolean }): ReactNode => (
  <Section title={label} description={helperText}>
    <RadioGroup
      row
      aria-label={label}
      value={value}
      onChange={(_event, format) => onChange(format)}
      sx={{ columnGap: 4 }}
    >
      {options.map((option) => (
        <FormControlLabel
          key={option.value}
          value={option.value}
          disabled={isDisabled}
          control={<Radio color="secondary" />}
          label={<ListItemText primary={option.label} secondary={option.description} />}
          disableTypography
        />
      ))}
    </RadioGroup>
  </Section>
)

const IssueList = ({ issues, issueNote }: PreviewStepModel): ReactNode => (
  <Section title={useTranslation().t('imports.preview.issues')} description={issueNote} isFlush>
    <Box component="ul" tabIndex={0} sx={{ m: 0, p: 0, maxHeight: 420, overflowY: 'auto' }}>
      {issues.map(({ location, value, message }, index) => (
        <Box
          key={index}
          component="li"
          sx={{
            display: 'grid',
            gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: '260px 200px 1fr' },
            alignItems: 'baseline',
            columnGap: 2,
            rowGap: 0.5,
            px: 2,
            py: 1.25,
            borderTop: 1,
            borderColor: 'divider',
          }}
        >
          <Typography variant="body2" sx={{ fontWeight: 600 }}>
            {location}
          </Typography>
          <Typography
            noWrap
            variant="body2"
            sx={{ ...INVALID_STYLE, justifySelf: 'start', maxWidth: '100%', px: value ? 0.75 : 0, borderRadius: 0.5 }}
          >
            {value}
          </Typography>
          <Typography variant="body2">{message}</Typography>
        </Box>
      ))}
    </Box>
  </Section>
)

const RowTable = ({ columns, rows }: PreviewStepModel): ReactNode => {
  const { t } = useTranslation()
  const getAlignment = (index: number): 'right' | 'left' => (columns[index]?.isNumeric ? 'right' : 'left')
  return (
    <Section title={t('imports.preview.rows')} isFlush>
      <TableContainer tabIndex={0}>
        <Table
          size="small"
          sx={{
            '& :is(td, th)': {
              maxWidth: 280,
              py: 1.25,
              border: 0,
              borderTop: 1,
              borderColor: 'divider',
              overflow: 'hidden',
              whiteSpace: 'nowrap',
              textOverflow: 'ellipsis',
              fontVariantNumeric: 'tabular-nums',
            },
          }}
        >
          <TableHead sx={{ '& th': { fontWeight: 600 } }}>
            <TableRow>
              <TableCell sx={{ width: 64 }}>{t('imports.preview.row')}</TableCell>
              {columns.map(({ label }, index) => (
                <TableCell key={label} align={getAlignment(index)}>
                  {label}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.map(({ number, cells }) => (
              <TableRow key={number}>
                <TableCell component="th" scope="row" sx={{ color: 'text.secondary' }}>
                  {number}
                </TableCell>
                {cells.map(({ text, isInvalid }, index) => (
                  <TableCell key={index} align={getAlignment(index)} sx={isInvalid ? INVALID_STYLE : undefined}>
                    {isInvalid && (
                      <ErrorIcon
                        fontSize="inherit"
                        titleAccess={t('validation.invalid')}
                        sx={{ mr: 0.5, verticalAlign: '-2px' }}
                      />
                    )}
                    {text}
                  </TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
    </Section>
  )
}

export const PreviewStep = ({ wizard, draft }: { wizard: ImportWizard; draft: ImportDraft }): ReactNode => {
  const { t } = useTranslation()
  const model = usePreviewStep(wizard, draft)
  const isPending = wizard.pendingFileName !== null
  return (
    <>
      <NoticeView notice={model.summary} />
      {model.questions.map((question) => (
        <Question key={question.label} {...question} isDisabled={isPending} />
      ))}
      {model.issues.length > 0 && <IssueList {...model} />}
      {model.rows.length > 0 && <RowTable {...model} />}
      <StepFooter>
        <ActionButton action={model.backAction} />
        {model.importAction ? (
          <ActionButton action={model.importAction} />
        ) : (
          <FileButton
            variant="contained"
            label={t('imports.preview.chooseCorrected')}
            loading={isPending}
            onSelect={(file) => wizard.replaceFile(draft, file)}
          />
        )}
      </StepFooter>
    </>
  )
}
