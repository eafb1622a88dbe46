import type { ReactElement } from "react"

import type { Colour } from "@/tamagui.config"

import { CountBadge } from "./CountBadge"
import { Icon, type IconShape } from "./Icon"
import { Tappable } from "./Tappable"

interface IconButtonProps {
  icon: IconShape
  label: string
  onPress: () => void
  colour?: Colour
  badge?: number
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = "bar",
  badge = 0,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      opacity={disabled ? 0.35 : 1}
    >
      <Icon of={icon} size={24} colour={colour} />
      <CountBadge count={badge} top={2} left={22} />
    </Tappable>
  )
}
