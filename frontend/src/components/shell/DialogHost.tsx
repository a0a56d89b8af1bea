import { Button, Dialog, DialogActions, DialogContent, DialogContentText, DialogTitle, Stack } from '@mui/material'
import {
  useFormDialog,
  useOpenDialogs,
  useRuntime,
  useTranslation,
  type AnyFormDefinition,
  type Confirmation,
} from '@rentlark/app-core'
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react'
import { NavigationType, useLocation, useNavigationType } from 'react-router'
import { Form } from '../form/Form'
import { FormFields } from '../form/FormField'
import { FormFooter } from '../form/FormFooter'

const DIALOG_PROPS = {
  open: true,
  maxWidth: 'xs',
  slotProps: { paper: { sx: { width: '100%', m: 2, maxHeight: 'calc(100% - 32px)' } } },
} as const

const FORM_FOOTER_STYLE = {
  gap: 2,
  mt: -2,
  mx: -3,
  px: 3,
  pt: 2,
  pb: 2.5,
  bgcolor: 'background.paper',
  // A sticky footer would cover the fields of a viewport that an on-screen keyboard has shortened.
  '@media (min-height: 500px)': { position: 'sticky', bottom: 0, zIndex: 2 },
}

interface CloseProps {
  close: (isAccepted: boolean) => void
}

const ConfirmationDialog = ({ confirmation, close }: CloseProps & { confirmation: Confirmation }): ReactNode => {
  const { t } = useTranslation()
  const messageId = useId()
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation
  return (
    <Dialog {...DIALOG_PROPS} aria-describedby={message && messageId} onClose={() => close(false)}>
      <DialogTitle>{title}</DialogTitle>
      {message && (
        <DialogContent>
          <DialogContentText id={messageId} sx={{ whiteSpace: 'pre-line' }}>
            {message}
          </DialogContentText>
        </DialogContent>
      )}
      <DialogActions
        disableSpacing
        sx={{ flexWrap: 'wrap', gap: 1, px: 3, pb: 2.5, '& > *': { flexGrow: { xs: 1, sm: 0 } } }}
      >
        <Button variant="outlined" onClick={() => close(false)}>
          {cancelLabel}
        </Button>
        <Button variant="contained" color={isDestructive ? 'error' : 'primary'} onClick={() => close(true)}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  )
}

const FormDialog = ({ definition, close }: CloseProps & { definition: AnyFormDefinition }): ReactNode => {
  const { form, requestClose } = useFormDialog(definition, close)
  return (
    <Dialog {...DIALOG_PROPS} onClose={requestClose}>
      <DialogTitle sx={{ pb: 1 }}>{form.title}</DialogTitle>
      <DialogContent sx={{ pb: 0, scrollPaddingBottom: 104, '& form': { mt: 2 } }}>
        {form.description && (
          <DialogContentText sx={{ pb: 1, whiteSpace: 'pre-line' }}>{form.description}</DialogContentText>
        )}
        <Form form={form}>
          <FormFields fields={form.fields} />
          <Stack sx={FORM_FOOTER_STYLE}>
            <FormFooter form={form} onCancel={requestClose} />
          </Stack>
        </Form>
      </DialogContent>
    </Dialog>
  )
}

/** Renders the dialogs that the shared hooks open. */
export const DialogHost = (): ReactNode => {
  const { dialogs } = useRuntime()
  const { pathname } = useLocation()
  const navigationType = useNavigationType()
  const closeAfterBack = useEffectEvent(() => {
    if (navigationType === NavigationType.Pop) {
      dialogs.closeAll()
    }
  })
  useEffect(() => closeAfterBack(), [pathname])

  return useOpenDialogs().map((dialog) =>
    dialog.kind === 'form' ? (
      <FormDialog key={dialog.id} definition={dialog.form} close={dialog.close} />
    ) : (
      <ConfirmationDialog key={dialog.id} confirmation={dialog.confirmation} close={dialog.close} />
    ),
  )
}
