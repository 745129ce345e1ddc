import { orderBy, unionBy } from 'es-toolkit/array'
import { Fragment, type ReactNode, useState } from 'react'
import { Button } from '@/components/ui/button'
import { ErrorState } from '@/components/ui/error-state'
import { Text } from '@/components/ui/text'
import type { Note } from '@/data/notes'
import { formatNumber } from '@/lib/wording'
import { useNotesQuery } from '@/store/notes'
import { NotePanel } from './note-panel'

const SHOWN_AT_FIRST = 10
const SHOWN_WITH_EACH_TAP = 50

interface Props {
  cardId: string
  empty: string | null
  /** Stay listed even if they are deleted elsewhere, or are older than those shown. */
  kept?: Note[]
  renderNote?: (note: Note) => ReactNode
}

/** A card's notes, newest first. Older ones are read only when asked for. */
export function NoteList({
  cardId,
  empty,
  kept = [],
  renderNote = (note) => <NotePanel note={note} />,
}: Props) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)
  const { data, error, refetch } = useNotesQuery({ cardId, limit })
  const notes = orderBy(
    unionBy(data?.notes ?? [], kept, ({ id }) => id),
    ['createdAt', 'id'],
    ['desc'],
  )
  const older = data ? data.total - data.notes.length : 0

  return (
    <>
      {notes.map((note) => (
        <Fragment key={note.id}>{renderNote(note)}</Fragment>
      ))}
      {error ? (
        <ErrorState
          title="The notes could not be read"
          error={error}
          onRetry={refetch}
        />
      ) : null}
      {data && notes.length === 0 && empty !== null && (
        <Text variant="muted">{empty}</Text>
      )}
      {older > 0 && (
        <Button
          variant="outline"
          label={`Show older notes (${formatNumber(older)})`}
          onPress={() => setLimit(limit + SHOWN_WITH_EACH_TAP)}
        />
      )}
    </>
  )
}
