import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { FieldError } from "@/components/Common/FieldError"
import { Notice } from "@/components/Common/Notice"
import { useAnnouncement } from "@/components/Common/useAnnouncement"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
import { COLOURS } from "@/tamagui.config"
import { CODE_LIFE_SECONDS } from "@core/rules/codeAttempts"

import { failureTitle } from "./failureTitle"
import type { CodeResult } from "./useCodeEntry"

const HELD_BACK = {
  tooSoon: "We sent a code a moment ago. Enter that one, or wait to resend.",
  tooMany: "This address has had too many codes in the last hour. Enter the newest one.",
}
const RESENT = "A new code is on its way."

interface CodeStatusProps {
  checking: boolean
  result: CodeResult | null
  heldBack: AwaitedCode["heldBack"]
  onRetry: () => void
}

/** The one line or notice under the cells. */
export function CodeStatus({ checking, result, heldBack, onRetry }: CodeStatusProps): ReactElement {
  const info = heldBack ? HELD_BACK[heldBack] : result?.kind === "resent" ? RESENT : undefined
  useAnnouncement(result?.kind === "resent" ? info : undefined)

  if (checking) {
    return (
      <XStack role="status" gap="$sm" alignItems="center">
        <ActivityIndicator aria-hidden size={16} color={COLOURS.primary} />
        <AppText tone="quiet">Checking your code…</AppText>
      </XStack>
    )
  }
  if (result?.kind === "notSixDigits") {
    return <FieldError message="Enter just the six digits from the email." />
  }
  if (result?.kind === "failed") {
    const { failure, task } = result
    if (failure.code === "wrong_code") return <FieldError message={failure.message} />
    // After a failed resend, the button below is the retry.
    const canRetry =
      task === "verify" && (failure.kind !== "refused" || failure.code === "rate_limited")
    return (
      <Notice
        tone="error"
        title={failureTitle(failure)}
        message={failure.message}
        action={canRetry ? { label: "Try again", onPress: onRetry } : undefined}
      />
    )
  }
  if (info) return <Notice message={info} />
  return (
    <AppText tone="quiet">
      It works for {CODE_LIFE_SECONDS / 60} minutes. If it has not come, look in your spam folder.
    </AppText>
  )
}
