import * as charges from '../controllers/charges.controller'
import * as seasons from '../controllers/seasons.controller'
import * as taxRates from '../controllers/tax-rates.controller'
import { bindEndpoint } from './bind-endpoint'

export const pricingRoutes = [
  bindEndpoint('getPricingRules', seasons.getPricingRules),
  bindEndpoint('listSeasons', seasons.listSeasons),
  bindEndpoint('createSeason', seasons.createSeason),
  bindEndpoint('updateSeason', seasons.updateSeason),
  bindEndpoint('deleteSeason', seasons.deleteSeason),
  bindEndpoint('listTaxRates', taxRates.listTaxRates),
  bindEndpoint('createTaxRate', taxRates.createTaxRate),
  bindEndpoint('updateTaxRate', taxRates.updateTaxRate),
  bindEndpoint('deleteTaxRate', taxRates.deleteTaxRate),
  bindEndpoint('createCharge', charges.createCharge),
  bindEndpoint('updateCharge', charges.updateCharge),
  bindEndpoint('deleteCharge', charges.deleteCharge),
]
