/** The width and height of the logo's view box. */
export const LOGO_SIZE = 64

/** A crested lark, for the even-odd fill rule: the outline, then the gap between the legs, the eye and the wing. */
export const LOGO_PATH = [
  'M62 21.5 53.5 18.2C52.3 14.6 49.6 12.5 46 11.6 42.5 10.5 38.5 8 35.5 4.5 35.5 8 36.8 10.7 39 12.7',
  'C36.5 12.5 34 11.7 31.5 10.3 32.3 14 34.3 16.5 36.8 18 36.5 21.5 35 24 32 26.5 27 30.5 14 40.5 2 46.5',
  'L5.5 50 20 45C24.5 47.5 29 49 33.5 49.2L34.8 57.5H32A1 1 0 0 0 32 59.5H48A1 1 0 0 0 48 57.5H43L40.5 48.4',
  'C48.5 46 53 39 53 31 53 28 53 26 54 23.8Z',
  'M36.8 57.5 35.6 49.2 38.5 48.9 40.9 57.5Z',
  'M47.5 17.4a1.7 1.7 0 1 0 0 3.4 1.7 1.7 0 1 0 0-3.4Z',
  'M43 29C42 37 34 41.5 22 41.2 35 44.5 45 39 43 29Z',
].join('')
