import { parseArgs } from 'node:util'
import { LANGUAGES, type Language } from '@rentlark/lang'
import { APP_NAMES, type AppName } from '../screens/catalogue'
import { DATA_STATE_NAMES, type DataStateName } from '../screens/data-states'
import { COLOR_SCHEMES, type ColorScheme } from '../screens/screen-driver'

export interface CaptureOptions {
  namePattern: RegExp
  apps: AppName[]
  /** The default depends on the app. */
  widths?: number[]
  /** The system's text size, for the phone app. */
  fontScale?: number
  colorSchemes: ColorScheme[]
  languages: Language[]
  dataStates: DataStateName[]
}

const parseChoices = <Choice extends string>(option: string, text: string, choices: readonly Choice[]): Choice[] =>
  text.split(',').map((value) => {
    const choice = choices.find((candidate) => candidate === value)
    if (!choice) {
      throw new Error(`--${option} is "${value}", but must be among ${choices.join(', ')}`)
    }
    return choice
  })

/** Returns null if the command line has no option. */
export const parseCaptureOptions = (args: string[]): CaptureOptions | null => {
  const { values } = parseArgs({
    args,
    options: {
      screen: { type: 'string', default: '.' },
      app: { type: 'string', default: APP_NAMES.join() },
      width: { type: 'string' },
      'font-scale': { type: 'string' },
      scheme: { type: 'string', default: 'light' },
      language: { type: 'string', default: 'en' },
      data: { type: 'string', default: 'demo' },
    },
  })
  return args.length === 0
    ? null
    : {
        namePattern: new RegExp(values.screen, 'i'),
        apps: parseChoices('app', values.app, APP_NAMES),
        widths: values.width?.split(',').map(Number),
        fontScale: values['font-scale'] ? Number(values['font-scale']) : undefined,
        colorSchemes: parseChoices('scheme', values.scheme, COLOR_SCHEMES),
        languages: parseChoices('language', values.language, LANGUAGES),
        dataStates: parseChoices('data', values.data, DATA_STATE_NAMES),
      }
}
