import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Text } from '@/components/ui/text'

interface Props {
  visible: boolean
  code: string
  address: string
  onClose: () => void
}

export function PairingCodeDialog({ visible, code, address, onClose }: Props) {
  return (
    <Dialog
      visible={visible}
      title="Pairing code"
      onClose={onClose}
      actions={<Button label="Done" className="grow" onPress={onClose} />}
    >
      <View className="rounded-xl bg-muted px-2 py-5">
        <Text
          selectable
          // Read aloud character by character, not as two words.
          accessibilityHint={Array.from(code).join(' ')}
          className="text-center font-sans-semibold text-[26px] leading-[34px] tracking-[1px]"
        >
          {code}
        </Text>
      </View>
      <Text>
        On your other device, open Settings and turn on Sync. Enter this code,
        then choose Join.
      </Text>
      <Text variant="muted">
        It works once, for ten minutes. Whoever uses it gets your whole deck.
      </Text>
      <Text variant="caption" selectable>
        The server address there must be {address}
      </Text>
    </Dialog>
  )
}
