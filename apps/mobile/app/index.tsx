import { Text, View } from 'react-native'

export default function DeckRoute() {
  return (
    <View className="flex-1 bg-background p-4">
      <Text role="heading" className="text-3xl text-foreground">
        Tornleaf
      </Text>
    </View>
  )
}
