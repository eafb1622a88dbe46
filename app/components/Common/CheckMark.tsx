import type { ReactElement } from "react"
import Check from "lucide-react-native/icons/check"
import { YStack } from "tamagui"

import { Icon } from "./Icon"

interface CheckMarkProps {
  checked: boolean
}

/** The box alone. The row around it carries the checkbox role. */
export function CheckMark({ checked }: CheckMarkProps): ReactElement {
  return (
    <YStack
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius={6}
      borderWidth={2}
      borderColor={checked ? "$primary" : "$fieldBorder"}
      backgroundColor={checked ? "$primary" : "$page"}
    >
      {checked && <Icon of={Check} size={18} colour="onBar" />}
    </YStack>
  )
}
