import type { ReactElement } from "react"

import { Page } from "@/components/Common/Page"
import { StateMessage } from "@/components/Common/StateMessage"

export function Unbuilt(): ReactElement {
  return (
    <Page>
      <StateMessage title="This screen is not built yet" />
    </Page>
  )
}
