import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { IconButton } from '@/components/ui/icon-button'
import type { Playback } from '@/hooks/use-playback'

export function PlayerControls({ playback }: { playback: Playback }) {
  const { canStep, stepBy, paused, togglePaused } = playback
  return (
    <>
      <IconButton
        icon={SkipBack}
        label="Previous"
        disabled={!canStep}
        onPress={() => stepBy(-1)}
      />
      <IconButton
        variant="filled"
        icon={paused ? Play : Pause}
        label={paused ? 'Play' : 'Pause'}
        onPress={togglePaused}
      />
      <IconButton
        icon={SkipForward}
        label="Next"
        disabled={!canStep}
        onPress={() => stepBy(1)}
      />
    </>
  )
}
