declare module 'png-js' {
  export default class PNG {
    constructor(bytes: Uint8Array)
    width: number
    height: number
    decodePixelsSync(): Uint8Array
    /** Converts the result of `decodePixelsSync` to 8-bit RGBA. */
    copyToImageData(rgba: Uint8Array, pixels: Uint8Array): void
  }
}
