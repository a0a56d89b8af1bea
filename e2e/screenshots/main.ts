import { loadDataState } from '../screens/data-states'
import { captureDocImages } from './capture-doc-images'
import { captureScreens } from './capture-screens'
import { startCaptureEnvironment } from './environment'
import { parseCaptureOptions } from './options'

const options = parseCaptureOptions(process.argv.slice(2))
const environment = await startCaptureEnvironment()
try {
  for (const stateName of options?.dataStates ?? ['demo' as const]) {
    const state = await loadDataState(environment.server, stateName)
    await (options ? captureScreens(environment, state, options) : captureDocImages(environment, state))
  }
} finally {
  await environment.stop()
}
