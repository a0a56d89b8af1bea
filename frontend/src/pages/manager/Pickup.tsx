import type { ReactNode } from 'react'
import { HandoverPage } from '@/components/handovers/HandoverPage'

const Pickup = (): ReactNode => <HandoverPage kind="pickup" />

export default Pickup
