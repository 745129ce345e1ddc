import { tidyText } from '@tornleaf/schemas'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import type { OpenNote } from '@/data/notes'
import { useAction } from '@/hooks/use-action'
import { useSaveNoteMutation } from '@/store/notes'
import { NoteField } from './note-field'

interface Props {
  open: OpenNote
  autoFocus: boolean
  onType: (typed: string) => void
  onCancel: () => void
  onSaved: () => void
}

export function NoteEditor({
  open: { note, typed },
  autoFocus,
  onType,
  onCancel,
  onSaved,
}: Props) {
  const [saveNote] = useSaveNoteMutation()
  const save = useAction(async () => {
    await saveNote({ note, text: tidyText(typed) }).unwrap()
    onSaved()
  })

  return (
    <View className="gap-2 pb-1">
      <NoteField
        label={note.text === '' ? 'New note' : 'Note'}
        value={typed}
        autoFocus={autoFocus}
        error={save.error}
        onChangeText={(text) => {
          save.clearError()
          onType(text)
        }}
      />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="outline" label="Cancel" onPress={onCancel} />
        <Button label="Save" busy={save.busy} onPress={() => save.run()} />
      </View>
    </View>
  )
}
