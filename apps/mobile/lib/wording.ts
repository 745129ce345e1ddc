import { DAYS_UNTIL_PURGE } from '@tornleaf/schemas'

export function formatNumber(number: number): string {
  return number.toLocaleString('en-US')
}

/** "1 card", "1,500 cards". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`
}

/** "3 of 1,500". */
export function outOf(part: number, whole: number): string {
  return `${formatNumber(part)} of ${formatNumber(whole)}`
}

const BYTE_UNITS = ['KB', 'MB', 'GB']

/** "640 KB" or "6.2 MB", in steps of 1,024 like the limit on a picture. */
export function formatBytes(bytes: number): string {
  const power = bytes >= 1000 * 1024 ** 2 ? 3 : bytes >= 1000 * 1024 ? 2 : 1
  const amount = bytes / 1024 ** power
  const rounded = power === 1 ? Math.ceil(amount) : Math.round(amount * 10) / 10
  return `${formatNumber(rounded)} ${BYTE_UNITS[power - 1]}`
}

/** Ends a sentence that says where a deleted thing stays. */
export const IN_RECENTLY_DELETED = `in Recently deleted, under Settings, for ${DAYS_UNTIL_PURGE} days`

export const IF_DELETED_LATELY = `If it was deleted in the last ${DAYS_UNTIL_PURGE} days, Recently deleted in Settings can bring it back.`
