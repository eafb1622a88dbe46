import type { ReactElement } from "react"
import Trash from "lucide-react-native/icons/trash-2"
import { XStack, YStack } from "tamagui"

import { IconButton } from "@/components/Common/IconButton"
import { AVAILABILITY_PILLS } from "@/components/Shifts/statuses"
import { TitleLine } from "@/components/Shifts/TitleLine"

interface ExceptionRowProps {
  day: string
  available: boolean
  disabled: boolean
  onRemove: () => void
}

export function ExceptionRow({
  day,
  available,
  disabled,
  onRemove,
}: ExceptionRowProps): ReactElement {
  return (
    <XStack alignItems="center" gap="$xs" paddingVertical="$xs" marginRight={-10}>
      <YStack flex={1}>
        <TitleLine title={day} pill={AVAILABILITY_PILLS[available ? "available" : "unavailable"]} />
      </YStack>
      <IconButton icon={Trash} label={`Remove ${day}`} disabled={disabled} onPress={onRemove} />
    </XStack>
  )
}
