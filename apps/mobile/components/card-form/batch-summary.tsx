import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { cn } from '@/lib/cn'
import { countOf } from '@/lib/wording'
import { dismissBatch } from '@/store/batch'

const SHOWN_AT_FIRST = 3

export function ProblemsNotice({
  title,
  problems,
}: {
  title: string
  problems: string[]
}) {
  const [showAll, setShowAll] = useState(false)
  const shown = showAll ? problems : problems.slice(0, SHOWN_AT_FIRST)
  return (
    <Notice tone="warning" title={title} message={shown.join('\n')}>
      {shown.length < problems.length && (
        <Button
          variant="outline"
          label={`Show all ${problems.length}`}
          onPress={() => setShowAll(true)}
        />
      )}
    </Notice>
  )
}

/** How the last batch went, until it is dismissed. */
export function BatchSummary({ className }: { className?: string }) {
  const dispatch = useAppDispatch()
  const batch = useAppSelector(({ batch }) =>
    batch.stage === 'ended' ? batch : null,
  )
  const summary =
    batch &&
    `${countOf(batch.added, 'card')} added${batch.skipped ? `, ${batch.skipped} skipped` : ''}`
  useAnnouncement(summary)
  if (!batch) return null

  return (
    <Panel className={cn('p-2', className)}>
      <View className="flex-row items-center pl-2">
        <Text role="status" className="flex-1 font-sans-medium">
          {summary}
        </Text>
        <IconButton
          icon={X}
          label="Dismiss"
          size={18}
          className="-my-1"
          onPress={() => dispatch(dismissBatch())}
        />
      </View>
      <ProblemsNotice
        title={`${countOf(batch.problems.length, 'file')} passed over`}
        problems={batch.problems}
      />
    </Panel>
  )
}
