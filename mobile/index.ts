import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App, NATIVE_DEPENDENCIES } from './src'

registerRootComponent(() => createElement(App, { dependencies: NATIVE_DEPENDENCIES }))
