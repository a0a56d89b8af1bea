import { Box, Button, Typography } from '@mui/material'
import { useTranslation, type Action, type FormModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActionButton } from '../ActionButton'
import { NoticeView } from '../NoticeView'

export interface FormFooterProps {
  form: FormModel
  /** Buttons before the submit button, such as one that calls `form.submit(intent)`. */
  secondaryActions?: Action[]
  /** Adds a Cancel button. */
  onCancel?: () => void
  /** Stretches the buttons on a wide page too. */
  fullWidth?: boolean
}

/** A form's failure message and its buttons. */
export const FormFooter = ({ form, secondaryActions = [], onCancel, fullWidth }: FormFooterProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <>
      {form.errorMessage && <NoticeView notice={{ tone: 'danger', title: form.errorMessage }} />}
      <Box
        sx={{
          display: 'flex',
          flexWrap: 'wrap',
          justifyContent: 'flex-end',
          alignItems: 'flex-start',
          gap: 1,
          '& > *': { flexGrow: { xs: 1, sm: fullWidth ? 1 : 0 } },
        }}
      >
        {onCancel && (
          <Button variant="outlined" onClick={onCancel}>
            {t('common.cancel')}
          </Button>
        )}
        {secondaryActions.map((action) => (
          <ActionButton
            key={action.label}
            action={action}
            variant="outlined"
            isReasonHidden={form.disabledReason !== null}
          />
        ))}
        <Button
          type="submit"
          variant="contained"
          loading={form.isSubmitting}
          disabled={form.disabledReason !== null}
          sx={{ minWidth: 96 }}
        >
          {form.submitLabel}
        </Button>
      </Box>
      {form.disabledReason && (
        <Typography variant="caption" color="textSecondary" sx={{ mt: -1, textAlign: 'end' }}>
          {form.disabledReason}
        </Typography>
      )}
    </>
  )
}
