import type { ReactElement } from "react"
import Check from "lucide-react-native/icons/check"

import { COLOURS, RADIUS, SPACE } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"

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
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={{
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        maxWidth: "100%",
        gap: 6,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.xxl,
        backgroundColor: selected ? COLOURS.primary : COLOURS.chip,
        opacity: disabled ? 0.6 : 1,
      }}
    >
      {selected && <Icon of={Check} size={16} colour="onBar" />}
      <AppText bold tone={selected ? "inverse" : "ink"}>
        {label}
      </AppText>
    </Tappable>
  )
}
