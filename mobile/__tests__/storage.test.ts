import { describe, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { getTokenKey } from '../src/config/storage-keys'
import { storage } from '../src/device/storage'

describe('storage', () => {
  test.each([1, 499_999, 500_000, 500_001, 1_000_000])('returns a value of %i characters unchanged', async (length) => {
    await storage.setItem('cache', 'x'.repeat(length))

    expect((await storage.getItem('cache'))?.length).toBe(length)
  })

  test('keeps every row below 2 MB and valid as UTF-8', async () => {
    const value = `${'€'.repeat(499_999)}🚐${'€'.repeat(700_000)}`
    await storage.setItem('cache', value)

    const rows = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => Buffer.from(row!))
    expect(rows.map((row) => row.length)).toEqual([1_500_001, 1_500_000, 600_000])
    expect(rows.join('') === value).toBe(true)
    expect((await storage.getItem('cache')) === value).toBe(true)
  })

  test('leaves no chunk of a value that was shortened or removed', async () => {
    await storage.setItem('first', 'x'.repeat(1_200_000))
    await storage.setItem('second', 'x'.repeat(1_200_000))

    await storage.setItem('first', 'short')
    await storage.removeItem('second')

    expect(await AsyncStorage.getAllKeys()).toEqual(['first'])
    expect(await storage.getItem('second')).toBeNull()
  })

  test('does not join the chunks of two writes in a concurrent read', async () => {
    await storage.setItem('cache', 'a'.repeat(1_200_000))

    const [value] = await Promise.all([storage.getItem('cache'), storage.setItem('cache', 'b'.repeat(1_200_000))])

    expect([...new Set(value)]).toEqual(['a'])
  })

  test('reports a failed write, and continues with the next', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'))

    await expect(storage.setItem('queue', 'first')).rejects.toThrow('disk is full')
    await storage.setItem('queue', 'second')
    expect(await storage.getItem('queue')).toBe('second')
  })
})

test('getTokenKey gives each origin its own key, in the alphabet of expo-secure-store', () => {
  const keys = ['https://a.test', 'http://a.test', 'https://a.test:8443', 'https://a.test.8443', 'http://[::1]'].map(
    getTokenKey,
  )

  expect(new Set(keys).size).toBe(5)
  expect(keys.filter((key) => !/^[\w.-]+$/.test(key))).toEqual([])
})
