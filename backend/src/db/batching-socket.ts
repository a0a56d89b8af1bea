import { Socket } from 'node:net'

/** Sends the pipelined statements of one tick with one system call, instead of one each. */
export class BatchingSocket extends Socket {
  #isBatching = false

  override write(...writeArguments: [chunk: string | Uint8Array, ...options: never[]]): boolean {
    if (!this.#isBatching) {
      this.#isBatching = true
      this.cork()
      process.nextTick(() => {
        this.#isBatching = false
        this.uncork()
      })
    }
    return super.write(...writeArguments)
  }
}
