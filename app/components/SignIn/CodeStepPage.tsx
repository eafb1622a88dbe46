import { type ReactElement, type ReactNode, useContext } from "react"

import { PageChromeContext } from "@/components/Common/PageChrome"

import { NarrowPage } from "./NarrowPage"

interface CodeStepPageProps {
  onBack: () => void
  children: ReactNode
}

/** After a reload the step before is no longer under this one, so Back has to name it. */
export function CodeStepPage({ onBack, children }: CodeStepPageProps): ReactElement {
  const chrome = useContext(PageChromeContext)
  return (
    <PageChromeContext value={{ ...chrome, onBack }}>
      <NarrowPage>{children}</NarrowPage>
    </PageChromeContext>
  )
}
