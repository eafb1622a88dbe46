import { type ReactElement, useLayoutEffect, useRef } from "react"
import { Platform, type TextInput } from "react-native"
import Plus from "lucide-react-native/icons/plus"
import SendHorizontal from "lucide-react-native/icons/send-horizontal"
import X from "lucide-react-native/icons/x"
import { XStack } from "tamagui"

import { Icon } from "@/components/Common/Icon"
import { IconButton } from "@/components/Common/IconButton"
import { Input } from "@/components/Common/Input"
import { Tappable } from "@/components/Common/Tappable"

const BORDERS = 2

interface MessageInputProps {
  text: string
  onChangeText: (text: string) => void
  menuOpen: boolean
  onToggleMenu: () => void
  canSend: boolean
  onSend: () => void
}

export function MessageInput({
  text,
  onChangeText,
  menuOpen,
  onToggleMenu,
  canSend,
  onSend,
}: MessageInputProps): ReactElement {
  const input = useRef<TextInput>(null)

  // A phone's field grows with its text. A browser's has to be told.
  useLayoutEffect(() => {
    const area = input.current as unknown as HTMLElement | null
    if (Platform.OS !== "web" || !area) return
    area.style.height = "auto"
    if (area.scrollHeight > 0) area.style.height = `${area.scrollHeight + BORDERS}px`
  }, [text])

  return (
    <XStack alignItems="flex-end" gap="$xs" marginLeft={-8}>
      <IconButton
        icon={menuOpen ? X : Plus}
        label={menuOpen ? "Close attachments" : "Attach"}
        onPress={onToggleMenu}
      />
      <Input
        ref={input}
        multiline
        numberOfLines={Platform.OS === "web" ? 1 : undefined}
        aria-label="Message"
        placeholder="Message"
        value={text}
        onChangeText={onChangeText}
        flex={1}
        minWidth={0}
        maxHeight={132}
        paddingVertical={11}
        borderRadius="$xl"
      />
      <Tappable
        label="Send"
        disabled={!canSend}
        onPress={onSend}
        alignItems="center"
        justifyContent="center"
        marginLeft="$xs"
        borderRadius="$full"
        backgroundColor={canSend ? "$primary" : "$sunken"}
      >
        <Icon of={SendHorizontal} colour={canSend ? "onBar" : "quiet"} />
      </Tappable>
    </XStack>
  )
}
