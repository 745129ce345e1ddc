import { useRef, useState } from 'react'
import { explain } from '@/lib/errors'

/** What a button does: runs once however fast it is tapped, and words its failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
) {
  const running = useRef(false)
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)

  async function run(...args: Args): Promise<void> {
    if (running.current) return
    running.current = true
    setBusy(true)
    setError(null)
    try {
      await action(...args)
    } catch (failure) {
      setError(explain(failure))
    } finally {
      running.current = false
      setBusy(false)
    }
  }

  return { run, busy, error, clearError: () => setError(null) }
}
