import { type ReactElement, useContext } from "react"

import ChevronLeft from "lucide-react-native/icons/chevron-left"

import { IconButton } from "./IconButton"
import { PageChromeContext } from "./PageChrome"
import type { Colour } from "@/tamagui.config"

interface BackButtonProps {
  colour?: Colour
}

export function BackButton({ colour = "onBar" }: BackButtonProps): ReactElement {
  const { onBack } = useContext(PageChromeContext)
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      colour={colour}
      disabled={!onBack}
      onPress={() => onBack?.()}
    />
  )
}
