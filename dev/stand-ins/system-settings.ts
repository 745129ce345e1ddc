import { z } from 'zod'
import type { Access } from '@/lib/services'

const accessSchema = z.enum(['granted', 'limited', 'denied'])
const SUBJECTS = ['photos', 'camera'] as const

type Subject = (typeof SUBJECTS)[number]

export function accessTo(subject: Subject): Access {
  return accessSchema.parse(sessionStorage.getItem(subject) ?? 'granted')
}

/** Keeps, for as long as the tab lives, each choice that was made. */
export function rememberAccess(choices: Record<string, unknown>): void {
  for (const subject of SUBJECTS) {
    if (!choices[subject]) continue
    const { data: access } = accessSchema.safeParse(choices[subject])
    if (!access) {
      throw new Error(`?${subject} takes ${accessSchema.options.join(', ')}.`)
    }
    sessionStorage.setItem(subject, access)
  }
}

export function openSystemSettings(): void {
  const template = document.querySelector('template')
  const content = template && document.importNode(template.content, true)
  const dialog = content?.querySelector('dialog')
  const form = content?.querySelector('form')
  if (!dialog || !form) throw new Error('index.html has no settings dialog')

  for (const input of form.querySelectorAll('input')) {
    input.checked = SUBJECTS.some(
      (subject) => input.name === subject && input.value === accessTo(subject),
    )
  }
  dialog.addEventListener('close', () => {
    const chosen = [...form.querySelectorAll('input')].filter(
      (input) => input.checked,
    )
    rememberAccess(
      Object.fromEntries(chosen.map(({ name, value }) => [name, value])),
    )
    dialog.remove()
    // AppState hears this as the app coming back to the front.
    document.dispatchEvent(new Event('visibilitychange'))
  })
  document.body.append(dialog)
  dialog.showModal()
}
