import type { ReactElement } from "react"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { showToast } from "@/components/Common/Toasts"
import { useLiftSignInPauseMutation, useSignInPauseQuery } from "@/services/api/signInApi"
import { waitInWords } from "@core/rules/text"

/** Someone may open this screen first and meet the pause on their other device afterwards. */
const CHECK_EVERY_MS = 10_000

/** Shown while codes for the user's own address are held back. */
export function PauseNotice(): ReactElement | null {
  const { data } = useSignInPauseQuery({}, { pollingInterval: CHECK_EVERY_MS })
  const [lift, lifting] = useLiftSignInPauseMutation()
  if (!data?.pausedSeconds) return null

  async function liftPause(): Promise<void> {
    if (lifting.isLoading) return
    const { error } = await lift({})
    if (!error) showToast("Pause lifted. Ask for a code now")
  }

  return (
    <>
      <Notice
        tone="warning"
        title="Sign-in is paused for your address"
        message={`Too many codes were asked for or entered wrongly, so the next can be had in ${waitInWords(data.pausedSeconds)}. Lift the pause only if you want to sign in somewhere now.`}
        action={{ label: "Lift the pause", onPress: () => void liftPause() }}
      />
      <FailureNotice error={lifting.error} />
    </>
  )
}
