import type { ReactElement, ReactNode } from "react"
import { YStack } from "tamagui"

import { Page } from "@/components/Common/Page"

interface NarrowPageProps {
  children: ReactNode
}

/** A page for one short form, which keeps a phone's width on any screen. */
export function NarrowPage({ children }: NarrowPageProps): ReactElement {
  return (
    <Page>
      <YStack width="100%" maxWidth={400} alignSelf="center" gap="$xl" paddingVertical="$md">
        {children}
      </YStack>
    </Page>
  )
}
