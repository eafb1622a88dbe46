import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { showToast } from "@/components/Common/Toasts"
import { useSendOffersMutation } from "@/services/api/shiftsApi"
import { counted } from "@core/rules/text"

interface UnofferedNoticeProps {
  shift: { id: string; jobRoleName: string }
}

/** For a shift with an open place that nobody holds an offer for. One tap sends it to the role. */
export function UnofferedNotice({
  shift: { id, jobRoleName },
}: UnofferedNoticeProps): ReactElement {
  const [sendOffers, sending] = useSendOffersMutation()

  async function send(): Promise<void> {
    if (sending.isLoading) return
    const { data } = await sendOffers({ params: { id }, body: {} })
    if (data?.sent) showToast(`Offer sent to ${counted(data.sent, "person", "people")}`)
  }

  if (sending.data?.sent === 0) {
    return (
      <Notice
        tone="warning"
        message={`Everyone in ${jobRoleName} has had this offer already. Call someone, then book them on the shift.`}
        onDismiss={sending.reset}
      />
    )
  }
  return (
    <YStack gap="$sm">
      <Notice
        tone="warning"
        message="A place is open, and nobody holds an offer for it."
        action={{ label: `Send to all in ${jobRoleName}`, onPress: () => void send() }}
      />
      <FailureNotice error={sending.error} onDismiss={sending.reset} />
    </YStack>
  )
}
