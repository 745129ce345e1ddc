import { useRouter } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'

const DESTINATIONS = [
  { label: 'Slideshow', icon: Play, href: '/slideshow' },
  { label: 'One-Card', icon: RectangleVertical, href: '/one-card' },
  { label: 'Add Card', icon: Plus, href: '/cards/new', main: true },
  { label: 'Four-Card', icon: LayoutGrid, href: '/four-card' },
  { label: 'Readings', icon: BookOpen, href: '/readings' },
]

export function DeckBar() {
  const router = useRouter()
  const { bottom, left, right } = useSafeAreaInsets()
  return (
    <View
      role="navigation"
      className="border-t border-border bg-card"
      style={{ paddingBottom: bottom, marginLeft: -left, marginRight: -right }}
    >
      {/* Large text wraps onto a second row, so that no word is broken. */}
      <View className="w-full max-w-[650px] flex-row flex-wrap self-center">
        {DESTINATIONS.map(({ label, icon, href, main }) => (
          <Pressable
            key={href}
            role="button"
            onPress={() => router.navigate(href)}
            className="min-w-[20%] grow items-center gap-0.5 pb-3 pt-2 active:opacity-60"
          >
            <View
              className={cn(
                'h-9 w-[54px] items-center justify-center rounded-full',
                main && 'bg-primary',
              )}
            >
              <Icon
                as={icon}
                color={main ? 'primary-foreground' : 'foreground'}
              />
            </View>
            <Text
              maxFontSizeMultiplier={1.5}
              variant="label"
              className="text-[12px] leading-[16px]"
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  )
}
