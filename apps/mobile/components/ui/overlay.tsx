import type { ReactNode } from 'react'
import { Platform, Pressable, useWindowDimensions } from 'react-native'
import Modal from 'react-native-modal'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

const FADE_MS = 150

export interface OverlayProps {
  label: string
  visible: boolean
  /** The user asks to close it: by the backdrop, Android's Back or a button. */
  onClose: () => void
  /** It has gone. iOS shows one modal at a time, so open a picker or share sheet from here. */
  onClosed?: () => void
  children?: ReactNode
}

/** A layer that fades in over the whole app. */
export function Overlay({
  label,
  visible,
  onClose,
  onClosed,
  children,
}: OverlayProps) {
  // Android's window can leave out the bars, and a browser's frame misses a resize.
  const frame = useSafeAreaFrame()
  const { width, height } = useWindowDimensions()
  // onModalHide comes before iOS has taken its view controller down.
  const closedEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide'
  return (
    <Modal
      aria-label={label}
      isVisible={visible}
      // The library's own backdrop is a nameless stop for keyboards and screen readers.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 bg-black"
        />
      }
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      {...{ [closedEvent]: () => onClosed?.() }}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropOpacity={0.55}
      deviceWidth={Math.max(frame.width, width)}
      deviceHeight={Math.max(frame.height, height)}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      {children}
    </Modal>
  )
}
