import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'

const INVALID = 'Not saved yet. See what is marked above.'

interface Props {
  save: { run: () => unknown; busy: boolean; error: string | null }
  /** A field has an error, which may have scrolled out of sight. */
  invalid?: boolean
}

export function SaveFooter({ save, invalid }: Props) {
  return (
    <>
      <Notice tone="error" message={invalid ? INVALID : save.error} />
      <Button label="Save" busy={save.busy} onPress={() => save.run()} />
    </>
  )
}
