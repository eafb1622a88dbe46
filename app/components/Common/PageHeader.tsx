import type { ReactElement, ReactNode } from "react"
import { XStack } from "tamagui"

import { HEADER_HEIGHT } from "@/tamagui.config"

import { BackButton } from "./BackButton"
import { HeaderBar } from "./HeaderBar"
import { Heading } from "./Heading"

interface PageHeaderProps {
  title: string
  action?: ReactNode
  tabs?: ReactNode
}

export function PageHeader({ title, action, tabs }: PageHeaderProps): ReactElement {
  return (
    <HeaderBar corners="md">
      <XStack minHeight={HEADER_HEIGHT} alignItems="center" gap="$xs" paddingVertical="$xs">
        <BackButton />
        <Heading level={1} size="large" tone="inverse" flex={1} numberOfLines={2}>
          {title}
        </Heading>
        {action}
      </XStack>
      {tabs}
    </HeaderBar>
  )
}
