export function formatNumber(number: number): string {
  return number.toLocaleString('en-US')
}

/** "1 card", "1,500 cards". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`
}
