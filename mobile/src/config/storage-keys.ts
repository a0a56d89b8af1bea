export const SERVER_URL_KEY = 'rentlark:server-url'

/** Returns a key that is unique to `serverUrl`. expo-secure-store accepts only letters, digits, ".", "-" and "_". */
export const getTokenKey = (serverUrl: string): string =>
  `rentlark.token.${serverUrl.replace(/[^a-z\d.-]/gi, (character) => `_${character.charCodeAt(0)}_`)}`
