import { createContext } from 'react'

/** Whether an enclosing `Screen` or `Overlay` already provides a header. */
export const InsideScreenContext = createContext(false)
