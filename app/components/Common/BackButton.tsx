import { type ReactElement, useContext } from "react"
import ChevronLeft from "lucide-react-native/icons/chevron-left"

import type { Colour } from "@/tamagui.config"

import { IconButton } from "./IconButton"
import { PageChromeContext } from "./PageChrome"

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
