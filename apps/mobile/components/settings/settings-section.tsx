import { type Href, Link } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Panel } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'

export function SettingsSection({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  return (
    <View className="gap-2">
      <Text variant="heading">{title}</Text>
      <Panel>{children}</Panel>
    </View>
  )
}

interface LinkProps {
  href: Href
  icon: LucideIcon
  label: string
  description: string
}

export function SettingsLink({ href, icon, label, description }: LinkProps) {
  return (
    <Link href={href} asChild>
      <Pressable
        aria-label={label}
        accessibilityHint={description}
        className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-lg px-2 py-1 active:bg-muted"
      >
        <Icon as={icon} color="primary" />
        <View className="flex-1">
          <Text className="font-sans-medium">{label}</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Icon as={ChevronRight} color="muted-foreground" size={18} />
      </Pressable>
    </Link>
  )
}
