import CloseIcon from '@mui/icons-material/Close'
import SearchIcon from '@mui/icons-material/Search'
import { Box, CircularProgress, Dialog, IconButton, InputBase, Typography, useAutocomplete } from '@mui/material'
import { useNavigation, useTranslation } from '@rentlark/app-core'
import { useRecordSearch } from '@rentlark/app-core/search'
import { MAX_SEARCH_LENGTH } from '@rentlark/contract'
import { useEffect, useEffectEvent, useRef, type KeyboardEvent, type ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { EmptyState } from '../EmptyState'
import { QueryView } from '../QueryView'
import { KeyCap } from './KeyCap'
import { listSearchEntries, SearchOption, type SearchEntry } from './SearchOption'

export const SearchDialog = ({ onClose }: { onClose: () => void }): ReactNode => {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isNarrow = useIsNarrow()
  const { searchText, setSearchText, query, isPending, emptyHint } = useRecordSearch()
  const entries = query.data?.flatMap(listSearchEntries) ?? []
  const isEnterQueued = useRef(false)

  const openEntry = (entry: SearchEntry | null | undefined): void => {
    if (entry?.route) {
      onClose()
      navigate(entry.route)
    }
  }
  const { getRootProps, getInputProps, getListboxProps, getOptionProps } = useAutocomplete({
    open: true,
    options: entries,
    value: null,
    inputValue: searchText,
    autoHighlight: true,
    clearOnBlur: false,
    handleHomeEndKeys: false,
    filterOptions: (options) => options,
    getOptionLabel: ({ key }) => key,
    onChange: (_event, entry) => openEntry(entry),
    onClose: (_event, reason) => reason === 'escape' && onClose(),
    onInputChange: (_event, text, reason) => {
      if (reason === 'input') {
        isEnterQueued.current = false
        setSearchText(text)
      }
    },
  })

  // Enter straight after typing, as a barcode scanner sends it, must not open a result of the previous text.
  const queueEnter = (event: KeyboardEvent): void => {
    if (event.key === 'Enter' && isPending && !event.nativeEvent.isComposing) {
      event.stopPropagation()
      isEnterQueued.current = true
    }
  }
  const openFirstEntry = useEffectEvent(() => openEntry(entries[0]))
  useEffect(() => {
    if (!isPending && isEnterQueued.current) {
      isEnterQueued.current = false
      openFirstEntry()
    }
  }, [isPending])

  return (
    <Dialog
      open
      fullWidth
      fullScreen={isNarrow}
      transitionDuration={0}
      onClose={onClose}
      slotProps={{
        paper: {
          'aria-label': t('search.label'),
          sx: { alignSelf: 'flex-start', maxWidth: 680, border: 1, borderColor: 'divider' },
        },
      }}
    >
      <Box
        sx={{
          display: 'flex',
          alignItems: 'center',
          gap: 1.5,
          p: 0.75,
          pl: 2,
          borderBottom: 1,
          borderColor: 'divider',
        }}
      >
        {isPending ? (
          <CircularProgress size={18} aria-label={t('common.loading')} sx={{ m: '3px' }} />
        ) : (
          <SearchIcon color="action" />
        )}
        <Box {...getRootProps()} sx={{ flex: 1 }}>
          <InputBase
            autoFocus
            fullWidth
            placeholder={t('search.placeholder')}
            onKeyDown={queueEnter}
            inputProps={{
              ...getInputProps(),
              'aria-label': t('search.label'),
              maxLength: MAX_SEARCH_LENGTH,
              enterKeyHint: 'go',
            }}
            sx={{
              minHeight: TOUCH_TARGET_SIZE,
              '& input::placeholder': { opacity: 0.7 },
              '& input': { textOverflow: 'ellipsis' },
            }}
          />
        </Box>
        <IconButton aria-label={t('common.close')} onClick={onClose}>
          <CloseIcon />
        </IconButton>
      </Box>
      <QueryView query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState icon="search" hint={emptyHint} />
          ) : (
            <Box
              {...getListboxProps()}
              component="ul"
              aria-labelledby={undefined}
              aria-label={t('search.label')}
              sx={{ position: 'relative', m: 0, p: 1, pt: 0, overflowY: 'auto' }}
            >
              {groups.map(({ name, title }) => (
                <Box key={name} component="li" role="presentation" sx={{ listStyle: 'none' }}>
                  <Typography
                    aria-hidden
                    component="div"
                    variant="h3"
                    color="textSecondary"
                    sx={{ px: 1, pt: 1.5, pb: 0.5 }}
                  >
                    {title}
                  </Typography>
                  <Box component="ul" role="group" aria-label={title} sx={{ p: 0 }}>
                    {entries.map((option, index) => {
                      const { key, ...optionProps } = getOptionProps({ option, index })
                      return option.groupName === name && <SearchOption key={key} entry={option} {...optionProps} />
                    })}
                  </Box>
                </Box>
              ))}
            </Box>
          )
        }
      </QueryView>
      <Box
        sx={{
          display: 'flex',
          justifyContent: 'space-between',
          mt: 'auto',
          px: 2,
          py: 1,
          borderTop: 1,
          borderColor: 'divider',
          color: 'text.secondary',
          typography: 'caption',
        }}
      >
        <span aria-live="polite">
          {searchText.trim() &&
            query.data &&
            !isPending &&
            t('search.resultCount', { count: entries.filter(({ isViewAll }) => !isViewAll).length })}
        </span>
        <Box aria-hidden sx={{ display: { xs: 'none', sm: 'flex' }, gap: 2 }}>
          <span>
            <KeyCap>↑ ↓</KeyCap> {t('search.keys.move')}
          </span>
          <span>
            <KeyCap>↵</KeyCap> {t('search.keys.open')}
          </span>
          <span>
            <KeyCap>Esc</KeyCap> {t('common.close')}
          </span>
        </Box>
      </Box>
    </Dialog>
  )
}
