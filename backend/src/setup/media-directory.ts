import { access, constants, mkdir } from 'node:fs/promises'
import { StartupError } from './startup-error'

/** Creates `mediaDirectory` if needed, and checks that this process can write to it. */
export const prepareMediaDirectory = async (mediaDirectory: string): Promise<void> => {
  try {
    await mkdir(mediaDirectory, { recursive: true, mode: 0o750 })
    await access(mediaDirectory, constants.W_OK)
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    throw new StartupError(`MEDIA_DIRECTORY ${mediaDirectory} is not writable (${code}). Correct it or its owner.`, {
      cause: error,
    })
  }
}
