import { registerRootComponent } from 'expo'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { DevApp } from './src/DevApp'

// In a browser, a sign-in or a checkout runs in a popup. Its last page only passes its address to the opener.
if (maybeCompleteAuthSession().type !== 'success') {
  registerRootComponent(DevApp)
}
