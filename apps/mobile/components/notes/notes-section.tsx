import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ErrorState } from '@/components/ui/error-state'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { type Note, type OpenNote, isChanged } from '@/data/notes'
import { useOpenNotes } from '@/hooks/use-open-notes'
import { IN_RECENTLY_DELETED } from '@/lib/wording'
import { useDeleteRecordMutation } from '@/store/cards'
import { DiscardNoteDialog } from './discard-note-dialog'
import { NoteEditor } from './note-editor'
import { NoteList } from './note-list'
import { NotePanel } from './note-panel'

/** Mount it afresh for each card. */
export function NotesSection({ cardId }: { cardId: string }) {
  const { draft, fresh, edited, ...notes } = useOpenNotes(cardId)
  const [deleteRecord] = useDeleteRecordMutation()
  const [deleting, setDeleting] = useState<Note | null>(null)
  const [discarding, setDiscarding] = useState<Note | null>(null)
  const ready = draft.value !== undefined

  function editorOf(open: OpenNote) {
    const { note } = open
    return (
      <NoteEditor
        open={open}
        autoFocus={note.id === notes.focusedId}
        onType={(typed) => notes.type(note, typed)}
        onCancel={() => (isChanged(open) ? setDiscarding : notes.close)(note)}
        onSaved={() => notes.close(note)}
      />
    )
  }

  function renderNote(note: Note) {
    const open = edited.find((one) => one.note.id === note.id)
    if (open) return editorOf(open)
    return <NotePanel note={note} onEdit={notes.open} onDelete={setDeleting} />
  }

  return (
    <View className="gap-3">
      <View className="-my-2 flex-row flex-wrap items-center justify-between">
        <Text variant="heading" className="py-2.5">
          Notes
        </Text>
        {ready && !fresh && (
          <Button
            variant="text"
            icon={Plus}
            label="Add note"
            className="-mr-2"
            onPress={notes.openFresh}
          />
        )}
      </View>
      {draft.readError ? (
        <ErrorState error={draft.readError} onRetry={draft.retry} />
      ) : null}
      <Notice tone="warning" message={draft.warning} />
      {fresh && editorOf(fresh)}
      {ready && (
        <NoteList
          cardId={cardId}
          empty={fresh ? null : 'No notes yet. What does this card say to you?'}
          kept={edited.map(({ note }) => note)}
          renderNote={renderNote}
        />
      )}
      <DiscardNoteDialog
        visible={discarding !== null}
        onConfirm={() => discarding && notes.close(discarding)}
        onClose={() => setDiscarding(null)}
      />
      <ConfirmDialog
        visible={deleting !== null}
        title="Delete this note?"
        message={`It leaves this card and any reading that it is part of, and stays ${IN_RECENTLY_DELETED}.`}
        confirmLabel="Delete"
        destructive
        onConfirm={() =>
          deleting && deleteRecord({ entity: 'note', id: deleting.id }).unwrap()
        }
        onClose={() => setDeleting(null)}
      />
    </View>
  )
}
