import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Pill } from "@/components/Common/Pill"

import type { StatusPill } from "./statuses"

interface TitleLineProps {
  title: string
  pill?: StatusPill
}

/** A card's first line. The pill sits at the right, and drops under a title that needs the room. */
export function TitleLine({ title, pill }: TitleLineProps): ReactElement {
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$sm" rowGap="$xs">
      <AppText bold size="large">
        {title}
      </AppText>
      {pill && <Pill {...pill} />}
    </XStack>
  )
}
