import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import { memo } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { Panel } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import type { Note } from '@/data/notes'
import { useDates } from '@/hooks/use-dates'
import { SOURCE_NAMES } from '@/lib/reading-wording'

interface Props {
  note: Note
  onEdit?: (note: Note) => void
  onDelete?: (note: Note) => void
}

export const NotePanel = memo(function NotePanel({
  note,
  onEdit,
  onDelete,
}: Props) {
  const day = useDates().formatDayOf(note.createdAt, 'short')
  return (
    <Panel role="article" className="gap-0 pt-0">
      <View className="z-10 -mb-2 -mr-3 min-h-11 flex-row items-center">
        <Text variant="caption" className="flex-1 py-2.5">
          {`${day} · ${SOURCE_NAMES[note.source]}`}
        </Text>
        {onEdit && onDelete && (
          <>
            <IconButton
              icon={Pencil}
              label="Edit note"
              color="muted-foreground"
              size={18}
              onPress={() => onEdit(note)}
            />
            <IconButton
              icon={Trash}
              label="Delete note"
              color="muted-foreground"
              size={18}
              onPress={() => onDelete(note)}
            />
          </>
        )}
      </View>
      <Text selectable>{note.text}</Text>
    </Panel>
  )
})
