import type { Counts } from '@/export/backup/contents'
import { countOf } from '@/lib/wording'

/** "a", "a and b", "a, b and c". */
export function listOf(items: string[]): string {
  if (items.length < 2) return items.join('')
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}

/** "12 cards and 1 reading". Empty when there is nothing. */
export function describeCounts(counts: Counts): string {
  return listOf(
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => countOf(count, noun)),
  )
}
