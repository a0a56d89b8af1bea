import type { ReactNode } from 'react'
import { ImportPage } from '@/components/imports/ImportPage'

const ImportClients = (): ReactNode => <ImportPage resource="clients" />

export default ImportClients
