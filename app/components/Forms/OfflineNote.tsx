import { type ReactElement, useContext } from "react"

import { Copy } from "@/components/Common/Copy"
import { OfflineContext } from "@/components/Common/PageChrome"

interface OfflineNoteProps {
  /** What cannot be done, as in "submit". */
  to: string
}

/** Says why the button beside it is disabled. Nothing while online. */
export function OfflineNote({ to }: OfflineNoteProps): ReactElement | null {
  if (!useContext(OfflineContext)) return null
  return (
    <Copy tone="quiet" textAlign="center">
      You need a connection to {to}.
    </Copy>
  )
}
