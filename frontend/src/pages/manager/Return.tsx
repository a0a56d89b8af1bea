import type { ReactNode } from 'react'
import { HandoverPage } from '@/components/handovers/HandoverPage'

const Return = (): ReactNode => <HandoverPage kind="return" />

export default Return
