/** A failure that the operator can correct. Its message is one line that says how. */
export class StartupError extends Error {
  override readonly name = 'StartupError'
}
