import { Box } from '@mui/material'
import type { FormModel } from '@rentlark/app-core'
import type { ReactNode, SyntheticEvent } from 'react'
import { useLocation, useNavigation } from 'react-router'
import { useGuardedForm } from '@/hooks/use-unsaved-changes'

/** A column of `children` that submits `form` on Enter, and asks before its unsaved changes are left. */
export const Form = ({ form, children }: { form: FormModel; children: ReactNode }): ReactNode => {
  useGuardedForm(form)
  const { pathname } = useLocation()
  // A saved form stays on screen while the next page downloads, and a second submit would create a second record.
  const isLeaving = (useNavigation().location?.pathname ?? pathname) !== pathname

  const handleSubmit = (event: SyntheticEvent): void => {
    event.preventDefault()
    // React events bubble from a dialog's form to the form that renders the dialog.
    event.stopPropagation()
    if (!form.disabledReason && !isLeaving) {
      void form.submit()
    }
  }

  return (
    <Box component="form" noValidate onSubmit={handleSubmit} sx={{ display: 'flex', flexDirection: 'column', gap: 2 }}>
      {children}
    </Box>
  )
}
