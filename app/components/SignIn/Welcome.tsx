import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Heading } from "@/components/Common/Heading"
import { Logo } from "@/components/Common/Logo"

interface WelcomeProps {
  title: string
  intro: string
}

export function Welcome({ title, intro }: WelcomeProps): ReactElement {
  return (
    <YStack gap="$md" paddingTop="$lg">
      <YStack alignItems="center" paddingBottom="$xs">
        <Logo />
      </YStack>
      <Heading size="display" textAlign="center" maxFontSizeMultiplier={1.5}>
        {title}
      </Heading>
      <AppText size="large" tone="quiet" textAlign="center">
        {intro}
      </AppText>
    </YStack>
  )
}
