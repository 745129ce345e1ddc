/** How a platform looks after what the pickers and the image libraries make in passing. */
export interface Temporaries {
  /** An address of the same bytes that can be read at any offset. It may be a new copy. */
  makeReadable: (uri: string) => Promise<string>
  /** Removes a temporary file. Anything else is left alone. */
  discard: (uri: string) => Promise<void>
  /** Removes every copy of a picked file. */
  discardPicked: () => Promise<void>
  /** Frees a decoded picture. */
  release: (reference: { release: () => void }) => void
}
