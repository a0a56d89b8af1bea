import { createContext } from 'react'

/** True between the shell's `main` element and the `Page` that gives it a heading. */
export const PageLevelContext = createContext(false)
