import type { ReactNode } from 'react'
import { ImportPage } from '@/components/imports/ImportPage'

const ImportItems = (): ReactNode => <ImportPage resource="items" />

export default ImportItems
