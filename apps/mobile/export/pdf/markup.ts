import { escape } from 'es-toolkit/string'

/** HTML that is safe to print, and at most how many bytes it takes as UTF-8. */
export interface Markup {
  source: string
  bytes: number
}

type Content = Markup | Markup[] | string | number | null | false

/** For styles and base64, which hold no user's text. */
export function trustedAscii(source: string): Markup {
  return { source, bytes: source.length }
}

function piecesOf(content: Content | undefined): Markup[] {
  if (typeof content === 'string' || typeof content === 'number') {
    const source = escape(String(content))
    return [{ source, bytes: source.length * 3 }]
  }
  return content ? [content].flat() : []
}

/** A template in which every string is text, so a name prints as it was typed. */
export function markup(
  template: TemplateStringsArray,
  ...contents: Content[]
): Markup {
  const pieces = template.flatMap((literal, index) => [
    trustedAscii(literal),
    ...piecesOf(contents[index]),
  ])
  return {
    source: pieces.map(({ source }) => source).join(''),
    bytes: bytesOf(pieces),
  }
}

export function bytesOf(pieces: Markup[]): number {
  return pieces.reduce((sum, { bytes }) => sum + bytes, 0)
}
