/** @jest-environment jsdom */
import { beforeEach, describe, expect, jest, test } from '@jest/globals'
import { ApiError, nameSchema, quantitySchema } from '@rentlark/contract'
import { loadTranslator } from '@rentlark/lang'
import { act, renderHook } from '@testing-library/react'
import * as z from 'zod'
import { RuntimeContext, TranslationContext, useAppForm, useField, type FormDefinition } from '../src'
import { NetworkError } from '../src/api'
import { advanceTime, createSession, createTestDevice } from './support/test-device'

const schema = z.object({ name: nameSchema, quantity: quantitySchema })

type Definition = FormDefinition<{ name: string; quantity: string }, z.input<typeof schema>>

const translation = { ...(await loadTranslator('en')), locale: 'en-US' }

beforeEach(() => void jest.useFakeTimers())

const renderForm = async (initialProps: Partial<Definition> = {}, device = createTestDevice(), userId = 'user-1') => {
  const runtime = await device.startApp()
  await runtime.session.signIn(createSession(userId))
  const save = jest.fn<Definition['submit']>()
  const useTestForm = (overrides: Partial<Definition>) => {
    const form = useAppForm({
      title: 'Stock',
      schema,
      initialValues: { name: 'Chair', quantity: '1' },
      fields: { name: { type: 'text', label: 'Name' }, quantity: { type: 'integer', label: 'Quantity' } },
      toInput: (values, { parseNumber }) => ({ ...values, quantity: parseNumber(values.quantity) }),
      submit: save,
      successMessage: 'Saved',
      ...overrides,
    })
    return { form, name: useField(form.fields[0]!), quantity: useField(form.fields[1]!) }
  }
  const { result, rerender } = renderHook(useTestForm, {
    initialProps,
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <TranslationContext value={translation}>{children}</TranslationContext>
      </RuntimeContext>
    ),
  })
  await act(() => advanceTime())
  return {
    ...device,
    runtime,
    result,
    rerender,
    save,
    typeText: (name: 'name' | 'quantity', text: string) => act(async () => result.current[name].setValue(text)),
    submitForm: () => act(() => result.current.form.submit()),
    answerDialog: async (isAccepted: boolean) => {
      await advanceTime()
      runtime.dialogs.store.getState().dialogs[0]!.close(isAccepted)
    },
  }
}

test('shows each invalid value beside its field until it is corrected, and sends nothing', async () => {
  const { result, save, typeText, submitForm } = await renderForm()
  await typeText('name', '  ')
  await typeText('quantity', '1.5')

  expect(await submitForm()).toBe(false)
  expect(result.current.name.errorMessage).toBe('This is required.')
  await typeText('name', 'Table')

  expect(result.current.name.errorMessage).toBeUndefined()
  expect(result.current.quantity.errorMessage).toBe('Enter a whole number.')
  expect(save).not.toHaveBeenCalled()
})

test('sends the parsed input once for a double submit', async () => {
  const { result, save, toasts, typeText } = await renderForm()
  await typeText('quantity', '1,200')

  await act(() => Promise.all([result.current.form.submit(), result.current.form.submit()]))

  expect(save.mock.calls.map(([input]) => input)).toEqual([{ name: 'Chair', quantity: 1200 }])
  expect(toasts).toEqual([{ tone: 'success', message: 'Saved' }])
  expect(result.current.form.hasUnsavedChanges()).toBe(false)
})

test('shows a field issue from the server beside that field', async () => {
  const { result, save, submitForm } = await renderForm()
  save.mockRejectedValue(
    new ApiError('validation_failed', 'name is taken', {
      issues: [{ path: 'name', code: 'duplicate', message: 'taken' }],
    }),
  )

  await submitForm()

  expect(result.current.name.errorMessage).toBe('This is already in use.')
  expect(result.current.form.errorMessage).toBeNull()
})

test('keeps the input after a network failure, and saves it on the next submit', async () => {
  const { result, save, typeText, submitForm } = await renderForm({ errorField: 'name' })
  save.mockRejectedValueOnce(new NetworkError('timeout'))
  await typeText('name', 'Table')

  expect(await submitForm()).toBe(false)
  expect(result.current.form.errorMessage).toBe('Rentlark cannot be reached. Check your connection and try again.')
  expect(result.current.name).toMatchObject({ value: 'Table', errorMessage: undefined })
  expect(result.current.form.hasUnsavedChanges()).toBe(true)

  expect(await submitForm()).toBe(true)
  expect(result.current.form.errorMessage).toBeNull()
})

test('applies refetched values to unedited fields only, and to every field after a save', async () => {
  const { result, rerender, typeText, submitForm } = await renderForm()
  await typeText('name', 'Table')

  rerender({ initialValues: { name: 'Stool', quantity: '7' } })
  expect(result.current.form.values).toEqual({ name: 'Table', quantity: '7' })
  expect(result.current.form.hasUnsavedChanges()).toBe(true)

  await submitForm()
  rerender({ initialValues: { name: 'Bench', quantity: '8' } })
  expect(result.current.form.values).toEqual({ name: 'Bench', quantity: '8' })
  expect(result.current.form.hasUnsavedChanges()).toBe(false)
})

test('sends nothing when the confirmation is declined', async () => {
  const { result, save, answerDialog } = await renderForm({
    getConfirmation: () => ({ title: 'Lower the stock?', confirmLabel: 'Yes' }),
  })

  const [isSaved] = await act(() => Promise.all([result.current.form.submit(), answerDialog(false)]))

  expect(isSaved).toBe(false)
  expect(save).not.toHaveBeenCalled()
})

test('asks before discarding only if a value has changed', async () => {
  const { result, typeText, answerDialog } = await renderForm()
  expect(await result.current.form.confirmDiscard()).toBe(true)

  await typeText('name', 'Table')
  const [mayLeave] = await Promise.all([result.current.form.confirmDiscard(), answerDialog(false)])

  expect(mayLeave).toBe(false)
})

test('is disabled while offline, unless it is available offline', async () => {
  const { result, rerender, setConnected } = await renderForm()

  act(() => setConnected(false))
  expect(result.current.form.disabledReason).toBe('Not available while offline.')

  rerender({ isAvailableOffline: true })
  expect(result.current.form.disabledReason).toBeNull()
})

describe('after a 401', () => {
  /** Submits the name "Table" in a session that has expired. */
  const submitWithExpiredSession = async (definition: Partial<Definition> = {}, { isSaved = false } = {}) => {
    const device = createTestDevice()
    const { runtime, save, typeText, submitForm } = await renderForm(definition, device)
    device.handlers.getAccount = () => Promise.reject(new ApiError('unauthenticated', 'session has expired'))
    save.mockImplementation(isSaved ? runtime.session.synchronize : runtime.session.refreshAccount)
    await typeText('name', 'Table')
    await submitForm()
    await advanceTime()
    delete device.handlers.getAccount
    return device
  }

  test('restores the edited fields once, and only for the same user', async () => {
    const device = await submitWithExpiredSession()
    expect((await renderForm({}, device, 'user-2')).result.current.name.value).toBe('Chair')
    expect((await renderForm({ title: 'Other form' }, device)).result.current.name.value).toBe('Chair')

    const { result, rerender } = await renderForm({}, device)
    rerender({ initialValues: { name: 'Chair', quantity: '7' } })

    expect(result.current.form.values).toEqual({ name: 'Table', quantity: '7' })
    expect(result.current.form.hasUnsavedChanges()).toBe(true)
    expect([...device.texts.values()].join()).not.toContain('Table')
  })

  test('deletes the draft at sign-out', async () => {
    const device = await submitWithExpiredSession()

    const { runtime } = await renderForm({ title: 'Other form' }, device)
    await act(runtime.session.signOut)

    expect([...device.texts.values()].join()).not.toContain('Table')
  })

  test.each([
    ['the server', {}],
    ['the upload queue', { isAvailableOffline: true }],
  ])('keeps no draft of input that has reached %s', async (_description, definition) => {
    const device = await submitWithExpiredSession(definition, { isSaved: true })

    expect((await renderForm({}, device)).result.current.name.value).toBe('Chair')
  })
})
