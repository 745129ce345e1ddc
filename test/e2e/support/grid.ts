import type { Page } from '@playwright/test'

/** A card's tile, whose full name is "name, suit, date". */
export function tile(page: Page, name: string) {
  return page
    .getByRole('link')
    .filter({ has: page.getByText(name, { exact: true }) })
}

/** The drawn tiles as the eye reads them. The grid reuses its elements in any order. */
export function tilesInOrder(page: Page) {
  return page.getByRole('link').evaluateAll((links) =>
    links
      .map((link) => {
        const { top, left } = link.getBoundingClientRect()
        return { name: link.ariaLabel?.split(', ')[0] ?? '', top, left }
      })
      .sort((a, b) => a.top - b.top || a.left - b.left),
  )
}

export async function tileNames(page: Page) {
  return (await tilesInOrder(page)).map(({ name }) => name)
}

/** The element that scrolls the grid in front. */
export function gridScroller(page: Page) {
  return page
    .getByRole('link')
    .first()
    .evaluateHandle((link) => {
      let element: Element = link
      while (
        getComputedStyle(element).overflowY !== 'auto' &&
        element.parentElement
      ) {
        element = element.parentElement
      }
      return element
    })
}

/** Scrolls a screen a frame until `count` cards have gone by, and names any drawn twice. */
export async function scrollThroughGrid(page: Page, count: number) {
  return (await gridScroller(page)).evaluate(async (scroller, wanted) => {
    const names = new Set<string>()
    const doubled = new Set<string>()
    const atEnd = () =>
      scroller.scrollTop + scroller.clientHeight >= scroller.scrollHeight - 1
    for (let done = false; !done;) {
      await new Promise(requestAnimationFrame)
      const links = [...scroller.querySelectorAll('[role=link]')]
      const lowest = Math.max(
        ...links.map((link) => link.getBoundingClientRect().bottom),
      )
      const drawn = new Set<string>()
      for (const { ariaLabel } of links) {
        const name = String(ariaLabel)
        if (drawn.has(name)) doubled.add(name)
        drawn.add(name)
        names.add(name)
      }
      done = names.size >= wanted && atEnd()
      // Never past what is drawn, or a slow machine would skip rows.
      scroller.scrollTop += Math.min(
        scroller.clientHeight,
        Math.max(0, lowest - scroller.getBoundingClientRect().top),
      )
    }
    return { seen: names.size, doubled: [...doubled] }
  }, count)
}
