import type { ReactElement } from "react"
import Check from "lucide-react-native/icons/check"
import { styled } from "tamagui"

import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { TapTarget } from "./Tappable"
import { usePress } from "./usePress"

const ChipFrame = styled(TapTarget, {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  maxWidth: "100%",
  gap: 6,
  paddingHorizontal: "$lg",
  paddingVertical: "$xs",
  borderRadius: "$xxl",
  backgroundColor: "$chip",
  variants: { selected: { true: { backgroundColor: "$primary" } } } as const,
})

interface ChipProps {
  label: string
  selected: boolean
  onPress: () => void
  role?: "radio" | "checkbox"
  disabled?: boolean
}

export function Chip({
  label,
  selected,
  onPress,
  role = "checkbox",
  disabled = false,
}: ChipProps): ReactElement {
  const press = usePress({ role, disabled, onPress })
  return (
    <ChipFrame {...press} aria-checked={selected} selected={selected} dimmed={disabled}>
      {selected && <Icon of={Check} size={16} colour="onBar" />}
      <AppText bold tone={selected ? "inverse" : "ink"}>
        {label}
      </AppText>
    </ChipFrame>
  )
}
