import { afterEach, expect, jest, test } from '@jest/globals'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { useAppForm, useRuntime, type Action } from '@rentlark/app-core'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ComponentType } from 'react'
import { BackHandler, Linking, Platform, ScrollView, Share, TextInput, type ViewStyle } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import * as z from 'zod'
import { FormScreen, Screen, Sheet } from '../src/components'
import { SCREENS } from '../src/navigation/screens'
import { takeConsoleMessages } from './support/console-guard'
import { pressButton } from './support/press-button'
import { createToken, renderApp } from './support/render-app'
import { createScriptedApi } from './support/scripted-api'

const servicesScreens = SCREENS.services
afterEach(() => {
  SCREENS.services = servicesScreens
})

/** Opens `component`, whose title is "Test", as a manager's screen. */
const renderScreen = async (component: ComponentType) => {
  SCREENS.services = { manager: component }
  await renderApp({
    createApi: () => createScriptedApi(),
    token: createToken(),
    route: { name: 'services', businessId: 'business-1' },
  })
  await screen.findByRole('heading', { name: 'Test' })
}

const renderAction = (action: Action) =>
  renderScreen(() => (
    <Screen title="Test" actions={[action]}>
      {null}
    </Screen>
  ))

const getPickerProps = () =>
  Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : jest.mocked(DateTimePicker).mock.lastCall![0]

const pickDate = (date: Date) =>
  act(async () => getPickerProps().onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date))

const submit = jest.fn(async (_input: unknown) => undefined)

const TestForm = () => {
  const form = useAppForm({
    title: 'Test',
    schema: z.unknown(),
    initialValues: { start: '', time: null, price: '', count: '', email: '', phone: '', tags: [], isActive: false },
    fields: {
      start: { type: 'date', label: 'Start', minDate: '2031-03-20' },
      time: { type: 'dateTime', label: 'Time' },
      price: { type: 'amount', label: 'Price' },
      count: { type: 'integer', label: 'Count' },
      email: { type: 'email', label: 'Email' },
      phone: { type: 'phone', label: 'Phone' },
      tags: { type: 'tags', label: 'Documents', options: [{ value: 'photo_id', label: 'Photo ID' }] },
      isActive: { type: 'switch', label: 'Active' },
    },
    submit,
  })
  return <FormScreen form={form} />
}

test('gives each kind of field its keyboard', async () => {
  await renderScreen(TestForm)

  const inputModes = ['Price', 'Count', 'Email', 'Phone'].map((label) => screen.getByLabelText(label).props.inputMode)
  expect(inputModes).toEqual(['decimal', 'numeric', 'email', 'tel'])
})

test('takes a calendar date and an instant from the native pickers', async () => {
  const instant = new Date(2031, 2, 21, 23, 45)
  await renderScreen(TestForm)

  fireEvent.press(screen.getByRole('combobox', { name: 'Start' }))
  expect(getPickerProps()).toMatchObject({
    mode: 'date',
    value: new Date(2031, 2, 20),
    minimumDate: new Date(2031, 2, 20),
  })
  await pickDate(instant)
  if (Platform.OS === 'ios') {
    await pressButton('Done')
  }
  fireEvent.press(screen.getByRole('combobox', { name: 'Time' }))
  await pickDate(instant)
  expect(getPickerProps()).toMatchObject({ mode: Platform.OS === 'ios' ? 'datetime' : 'time', value: instant })
  await (Platform.OS === 'ios' ? pressButton('Done') : pickDate(instant))
  await pressButton('Save')

  expect(submit.mock.lastCall![0]).toMatchObject({ start: '2031-03-21', time: instant.getTime() })
})

test('submits a switch, and a tag that was typed but not added', async () => {
  await renderScreen(TestForm)

  fireEvent.changeText(screen.getByLabelText('Documents'), 'Per')
  fireEvent.changeText(screen.getByLabelText('Documents'), 'Permit ')
  fireEvent.press(screen.getByRole('checkbox', { name: 'Photo ID' }))
  fireEvent.press(screen.getByRole('switch', { name: 'Active' }))
  await pressButton('Save')

  expect(submit.mock.lastCall![0]).toMatchObject({ tags: ['photo_id', 'Permit'], isActive: true })
})

const renderSheet = async (layout: 'form' | 'full') => {
  await renderScreen(() => (
    <Sheet title="Test" layout={layout} onClose={jest.fn()}>
      <TextInput aria-label="Note" />
    </Sheet>
  ))
}

// On iOS this view is nested in another. Without a size of its own, it collapses or leaves the screen.
test.each<['form' | 'full', ViewStyle]>([
  ['full', Platform.OS === 'ios' ? { flex: 1 } : { height: '100%' }],
  ['form', { maxHeight: '100%' }],
])('sizes the view that holds a sheet with layout %s', async (layout, expectedStyle) => {
  await renderSheet(layout)

  expect(screen.getByTestId('modal-surface')).toHaveStyle(expectedStyle)
})

test('scrolls to the focused input when the keyboard shortens a sheet', async () => {
  const getKeyboardState = jest.mocked(useKeyboardState).getMockImplementation()!
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector!({ isVisible: true, height: 336 } as never))
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput')
  await renderSheet('form')
  getFocusedInput.mockReturnValueOnce({
    measureLayout: (_ancestor: unknown, onSuccess: (left: number, top: number) => void) => onSuccess(16, 400),
  } as never)

  fireEvent(screen.getByLabelText('Note'), 'layout')

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 360 })
  jest.mocked(useKeyboardState).mockImplementation(getKeyboardState)
})

test('opens a tel: address through Linking, and says so if no app takes it', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity found'))
  await renderAction({ label: 'Call', url: 'tel:+12025550143' })

  await pressButton('Call')

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550143')
  expect(screen.getByText('No app on this device can open this.')).toBeOnTheScreen()
})

test('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const ShareScreen = () => {
    const { shareText } = useRuntime().platform
    return (
      <Screen title="Test" actions={[{ label: 'Share', perform: () => shareText!('Join us') }]}>
        {null}
      </Screen>
    )
  }
  await renderScreen(ShareScreen)

  await pressButton('Share')

  expect(share).toHaveBeenCalledWith({ message: 'Join us' })
})

test('goes offline when NetInfo reports no connection, but not while the state is unknown', async () => {
  const reportConnection = (isConnected: boolean | null) =>
    act(async () => jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState))
  await renderAction({ label: 'Confirm', perform: jest.fn() })

  await reportConnection(null)
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled()

  await reportConnection(false)
  expect(screen.getByText('Offline')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})

test('contains a rendering error to its screen, and recovers on Retry', async () => {
  const FailingScreen = jest.fn<() => React.ReactNode>(() => {
    throw new Error('render failed')
  })
  SCREENS.services = { manager: () => FailingScreen() }
  await renderApp({
    createApi: () => createScriptedApi(),
    token: createToken(),
    route: { name: 'services', businessId: 'business-1' },
  })
  await waitFor(() => expect(FailingScreen).toHaveBeenCalled())
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen()

  FailingScreen.mockReturnValue(<Screen title="Test">{null}</Screen>)
  await pressButton('Retry')

  expect(screen.getByRole('heading', { name: 'Test' })).toBeOnTheScreen()
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('render failed')])
})

if (Platform.OS === 'android') {
  test('opens the date dialog again after it failed to open', async () => {
    await renderScreen(TestForm)
    fireEvent.press(screen.getByRole('combobox', { name: 'Start' }))
    await act(async () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onError!(new Error('no activity')))

    fireEvent.press(screen.getByRole('combobox', { name: 'Start' }))

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2)
  })

  test('Back asks before it discards typed text, then opens the start screen, then leaves the app', async () => {
    const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>()
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler)
      return { remove: () => handlers.delete(handler) }
    })
    const pressBack = () => act(async () => [...handlers].reverse().some((handler) => (handler as () => boolean)()))
    await renderScreen(TestForm)
    await act(async () => fireEvent.changeText(screen.getByLabelText('Price'), '12'))

    expect(await pressBack()).toBe(true)
    await pressButton('Discard')

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Test' })).toBeNull())
    expect(await pressBack()).toBe(false)
  })
}
