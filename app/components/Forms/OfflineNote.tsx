import { type ReactElement, useContext } from "react"

import { AppText } from "@/components/Common/AppText"
import { OfflineContext } from "@/components/Common/PageChrome"

interface OfflineNoteProps {
  /** What cannot be done, as in "submit". */
  to: string
}

/** Says why the button beside it is disabled. Nothing while online. */
export function OfflineNote({ to }: OfflineNoteProps): ReactElement | null {
  if (!useContext(OfflineContext)) return null
  return (
    <AppText tone="quiet" textAlign="center">
      You need a connection to {to}.
    </AppText>
  )
}
