import { Button, type ButtonProps } from '@mui/material'
import { useIsOffline } from '@rentlark/app-core'
import { useRef, type ChangeEvent, type ReactNode } from 'react'

interface FileButtonProps extends Pick<ButtonProps, 'variant' | 'loading'> {
  label: string
  onSelect: (file: File) => void
}

export const FileButton = ({ label, onSelect, ...buttonProps }: FileButtonProps): ReactNode => {
  const inputRef = useRef<HTMLInputElement>(null)
  const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    const file = target.files?.[0]
    // Choosing the same file again, after a correction, must fire another change event.
    target.value = ''
    if (file) {
      onSelect(file)
    }
  }
  return (
    <>
      <Button {...buttonProps} disabled={useIsOffline()} onClick={() => inputRef.current?.click()}>
        {label}
      </Button>
      <input ref={inputRef} hidden type="file" accept=".csv,.tsv,.txt,.xlsx" onChange={handleChange} />
    </>
  )
}
