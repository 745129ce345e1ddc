/** Says what the page is waiting for, until the app takes its place. */
export function showNotice(text: string): void {
  document.getElementById('notice')?.replaceChildren(text)
}
