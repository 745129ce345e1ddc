import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { usePalette } from '@/hooks/use-palette'
import type { ColorName } from '@/lib/theme'

interface Props {
  /** From `lucide-react-native/icons/<name>`. The package's root bundles every icon. */
  as: LucideIcon
  color?: ColorName
  size?: number
}

/** Decoration only: the control around it carries the name. */
export function Icon({ as: Glyph, color = 'foreground', size = 22 }: Props) {
  const palette = usePalette()
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={1.8} />
    </View>
  )
}
