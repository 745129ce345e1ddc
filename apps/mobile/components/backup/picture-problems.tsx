import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Panel } from '@/components/ui/panel'
import { PanelList } from '@/components/ui/panel-list'
import { Text } from '@/components/ui/text'
import type { PictureProblem } from '@/export/backup/contents'

const FAULTS: Record<PictureProblem['fault'], string> = {
  missing: 'Image missing',
  damaged: 'Image damaged',
  syncing: 'Image syncing',
}

interface Props {
  problems: PictureProblem[] | undefined
  /** The rest of the screen, which scrolls with the list. */
  children: ReactNode
}

/** A list and not a column, since a deck that has just begun to sync lacks every picture. */
export function PictureProblems({ problems, children }: Props) {
  return (
    <PanelList
      data={problems}
      keyExtractor={({ cardId }) => cardId}
      ListHeaderComponent={<View className="gap-4 pb-3">{children}</View>}
      renderItem={({ item: { cardName, fault } }) => (
        <Panel className="gap-0.5">
          <Text variant="heading" level={null}>
            {cardName}
          </Text>
          <Text variant="caption">{FAULTS[fault]}</Text>
        </Panel>
      )}
    />
  )
}
