import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useDebouncedValue } from '../data/use-debounced-value'
import type { FilterModel } from './use-filters'

/** The props of a list's search box. Call it in the box's own component, so that a keystroke renders no rows. */
export const useSearchInput = ({
  search,
  setSearch,
}: FilterModel): { value: string; onChange: (text: string) => void } => {
  const [text, setText] = useState(search)
  const debouncedSearch = useDebouncedValue(text.trim())
  const synchronizedSearch = useRef(search)

  const applySearch = useEffectEvent(setSearch)
  useEffect(() => {
    if (debouncedSearch !== synchronizedSearch.current) {
      synchronizedSearch.current = debouncedSearch
      applySearch(debouncedSearch)
    }
  }, [debouncedSearch])
  useEffect(() => {
    if (search !== synchronizedSearch.current) {
      synchronizedSearch.current = search
      setText(search)
    }
  }, [search])

  return { value: text, onChange: setText }
}
