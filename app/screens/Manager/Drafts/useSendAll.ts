import { useState } from "react"

import { showToast } from "@/components/Common/Toasts"
import { useSendDraftsMutation } from "@/services/api/shiftsApi"
import type { SkippedShift } from "@core/contract/shifts"
import { MAX_SENDS_AT_ONCE } from "@core/rules/shifts"
import { counted } from "@core/rules/text"

/** Small enough for each request to answer well inside its time limit, even with a large team. */
const SENDS_PER_REQUEST = MAX_SENDS_AT_ONCE / 5

interface SendAll {
  /** Resolves to true once every draft has been sent. A repeat sends nothing twice. */
  sendAll: (shiftIds: string[]) => Promise<boolean>
  busy: boolean
  error: unknown
  skipped: SkippedShift[]
}

export function useSendAll(orgId: string): SendAll {
  const [sendDrafts, { error }] = useSendDraftsMutation()
  const [busy, setBusy] = useState(false)
  const [skipped, setSkipped] = useState<SkippedShift[]>([])

  async function sendAll(shiftIds: string[]): Promise<boolean> {
    setBusy(true)
    const left: SkippedShift[] = []
    let done = 0
    while (done < shiftIds.length) {
      const part = shiftIds.slice(done, done + SENDS_PER_REQUEST)
      const { data } = await sendDrafts({ params: { id: orgId }, body: { shiftIds: part } })
      if (!data) break
      left.push(...data.skipped)
      done += part.length
    }
    setBusy(false)
    setSkipped(left)
    if (done > left.length) showToast(`${counted(done - left.length, "shift")} sent`)
    return done === shiftIds.length && left.length === 0
  }

  return { sendAll, busy, error, skipped }
}
