import SearchIcon from '@mui/icons-material/Search'
import { InputAdornment, OutlinedInput } from '@mui/material'
import { useSearchInput, useTranslation, type FilterModel } from '@rentlark/app-core'
import { MAX_SEARCH_LENGTH } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import type { InputProps } from '../form/input-props'

export const SearchInput = ({ value, onChange }: Pick<InputProps, 'value' | 'onChange'>): ReactNode => {
  const { t } = useTranslation()
  return (
    <OutlinedInput
      type="search"
      size="small"
      color="secondary"
      fullWidth
      placeholder={t('common.search')}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      inputProps={{ 'aria-label': t('common.search'), maxLength: MAX_SEARCH_LENGTH }}
      startAdornment={
        <InputAdornment position="start">
          <SearchIcon fontSize="small" />
        </InputAdornment>
      }
      sx={{ minHeight: TOUCH_TARGET_SIZE }}
    />
  )
}

export const ListSearchInput = ({ model }: { model: FilterModel }): ReactNode => (
  <SearchInput {...useSearchInput(model)} />
)
