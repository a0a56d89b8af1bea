import { Box, Button, FormHelperText, Typography } from '@mui/material'
import { useSignaturePad, useTranslation, type Field } from '@rentlark/app-core'
import { SIGNATURE_BOX } from '@rentlark/domain'
import { useId, type PointerEvent, type ReactNode } from 'react'

const { width, height } = SIGNATURE_BOX

/** A pad for a finger, a pen or a mouse. The form that uses it offers a typed name as the alternative. */
export const SignatureField = ({ field }: { field: Field<'signature'> }): ReactNode => {
  const { t } = useTranslation()
  const { label, errorMessage, ref, path, addPoint, endStroke, clearStrokes } = useSignaturePad(field)
  const errorId = useId()

  const handlePointer = ({
    type,
    currentTarget,
    pointerId,
    isPrimary,
    button,
    clientX,
    clientY,
  }: PointerEvent): void => {
    if (type === 'pointerdown' && isPrimary && button === 0) {
      currentTarget.setPointerCapture(pointerId)
    }
    if (currentTarget.hasPointerCapture(pointerId)) {
      const bounds = currentTarget.getBoundingClientRect()
      addPoint({ x: clientX - bounds.left, y: clientY - bounds.top }, bounds.width)
    }
  }

  return (
    <Box
      ref={ref}
      tabIndex={-1}
      role="group"
      aria-label={label}
      aria-describedby={errorMessage && errorId}
      sx={{ outline: 'none' }}
    >
      <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', mt: -1 }}>
        <Typography variant="body2" color={errorMessage ? 'error' : 'textSecondary'}>
          {label}
        </Typography>
        <Button variant="text" disabled={path === ''} onClick={clearStrokes}>
          {t('common.clear')}
        </Button>
      </Box>
      <Box
        sx={{
          position: 'relative',
          border: 1,
          borderColor: errorMessage ? 'error.main' : 'outline',
          borderRadius: 1,
          userSelect: 'none',
        }}
      >
        <Typography
          aria-hidden
          variant="caption"
          color="textSecondary"
          sx={{ position: 'absolute', inset: '76% 6% auto', pt: 0.5, borderTop: '1px dashed', borderColor: 'outline' }}
        >
          {t('handovers.signature.placeholder')}
        </Typography>
        <Box
          component="svg"
          role="img"
          aria-label={t(`handovers.signature.${path ? 'drawn' : 'empty'}`)}
          viewBox={`0 0 ${width} ${height}`}
          onPointerDown={handlePointer}
          onPointerMove={handlePointer}
          onLostPointerCapture={endStroke}
          sx={{ position: 'relative', display: 'block', touchAction: 'none', cursor: 'crosshair' }}
        >
          <path
            d={path}
            fill="none"
            stroke="currentColor"
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Box>
      </Box>
      {errorMessage && (
        <FormHelperText id={errorId} error>
          {errorMessage}
        </FormHelperText>
      )}
    </Box>
  )
}
