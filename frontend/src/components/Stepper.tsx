import { Stepper as MuiStepper, Step, StepLabel } from '@mui/material'
import type { ReactNode } from 'react'

interface StepperProps {
  steps: string[]
  /** `steps.length` marks every step as completed. */
  activeIndex: number
  /** Earlier steps that were left undone. */
  skippedIndexes?: number[]
}

export const Stepper = ({ steps, activeIndex, skippedIndexes = [] }: StepperProps): ReactNode => (
  <MuiStepper
    activeStep={activeIndex}
    alternativeLabel
    sx={{
      '& .MuiStepIcon-root:is(.Mui-active, .Mui-completed)': { color: 'secondary.main' },
      '& .MuiStepIcon-root': { color: 'text.secondary' },
      '& .MuiStepLabel-label.MuiStepLabel-alternativeLabel': { mt: 1, fontSize: { xs: '0.75rem', sm: '0.875rem' } },
      '& .MuiStepLabel-label.Mui-active': { fontWeight: 600 },
    }}
  >
    {steps.map((label, index) => (
      <Step
        key={label}
        completed={index < activeIndex && !skippedIndexes.includes(index)}
        aria-current={index === activeIndex ? 'step' : undefined}
        sx={{ minWidth: 0, px: 0.25, overflowWrap: 'normal' }}
      >
        <StepLabel>{label}</StepLabel>
      </Step>
    ))}
  </MuiStepper>
)
