import * as agreements from '../controllers/agreements.controller'
import * as handovers from '../controllers/handovers.controller'
import { bindEndpoint, bindStagedEndpoint } from './bind-endpoint'

export const handoverRoutes = [
  bindEndpoint('getHandover', handovers.getHandover),
  bindEndpoint('acceptProposedCharge', handovers.acceptProposedCharge),
  bindEndpoint('waiveProposedCharge', handovers.waiveProposedCharge),
  bindStagedEndpoint('createAgreement', agreements.createAgreement),
  bindEndpoint('getAgreementPdf', agreements.getAgreementPdf),
]
