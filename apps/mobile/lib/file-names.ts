// At four bytes a character, this leaves room for an extension in a name of 255 bytes.
const LONGEST_NAME = 60

/** A user's words as a file's name, with nothing that a path or an address gives meaning to. */
export function safeFileName(words: string, fallback: string): string {
  const plain = words.replace(/[^\p{L}\p{M}\p{N}'’(),_-]+/gu, ' ').trim()
  return Array.from(plain).slice(0, LONGEST_NAME).join('').trim() || fallback
}
