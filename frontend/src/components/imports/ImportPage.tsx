import { Stack } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useImportWizard } from '@rentlark/app-core/imports'
import type { ImportResource } from '@rentlark/contract'
import { useEffect, useRef, type ReactNode } from 'react'
import { NoticeView, Page, Stepper } from '@/components'
import { ColumnStep } from './ColumnStep'
import { FileStep } from './FileStep'
import { ProgressStep, ResultStep } from './OutcomeSteps'
import { PreviewStep } from './PreviewStep'

export const ImportPage = ({ resource }: { resource: ImportResource }): ReactNode => {
  const { t } = useTranslation()
  const wizard = useImportWizard(resource)
  const { state, failure } = wizard
  const stepRef = useRef<HTMLDivElement>(null)

  // The button that had the focus is gone after a step, and a failure is shown at the top.
  useEffect(() => {
    if (state.step !== 'file' || failure) {
      stepRef.current?.focus({ preventScroll: true })
      window.scrollTo(0, 0)
    }
  }, [state.step, failure])

  return (
    <Page title={t(`imports.titles.${resource}`)} backRoute={{ name: resource }}>
      <Stepper steps={wizard.stepLabels} activeIndex={wizard.stepIndex} />
      <Stack ref={stepRef} tabIndex={-1} sx={{ gap: 2, mt: 1, '&:focus-visible': { outline: 'none' } }}>
        <NoticeView notice={failure} />
        {state.step === 'file' && <FileStep wizard={wizard} />}
        {state.step === 'columns' && <ColumnStep wizard={wizard} draft={state.draft} />}
        {state.step === 'preview' && <PreviewStep wizard={wizard} draft={state.draft} />}
        {state.step === 'import' && <ProgressStep wizard={wizard} />}
        {state.step === 'result' && <ResultStep wizard={wizard} result={state.result} />}
      </Stack>
    </Page>
  )
}
