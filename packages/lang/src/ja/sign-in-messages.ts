export { auth } from './auth'
export { common } from './common'
export { errors } from './errors'
export { validation } from './validation'
