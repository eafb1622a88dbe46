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

type Note = NonNullable<AwaitedCode["note"]>

const WHILE_LIVE: Partial<Record<Note, string>> = {
  tooSoon: "We sent a code a moment ago, and it still works. Enter that one, or wait to resend.",
  tooMany: "This address has had too many codes in the last hour. The newest one still works.",
  slowMail:
    "The mail server is slow, so the email may not arrive. If it does, its code works. If not, resend it.",
}

const EXPIRED = { title: "Code expired", message: "That code no longer works. Ask for a new one." }

const ONCE_ENDED: Record<Note, { title: string; message: string }> = {
  slowMail: EXPIRED,
  tooSoon: {
    title: "No code works now",
    message: "The last one was locked or has expired, and no new one was sent.",
  },
  tooMany: {
    title: "No code works now",
    message: "This address has had too many codes in the last hour, so no new one was sent.",
  },
  locked: {
    title: "Code locked",
    message: "That code is locked after too many wrong tries. Ask for a new one.",
  },
  paused: {
    title: "Sign-in paused",
    message: "Too many wrong codes were entered for this address.",
  },
}

const RESENT = "A new code is on its way."

interface CodeStatusProps {
  checking: boolean
  result: CodeResult | null
  note: AwaitedCode["note"]
  /** Whether any code that was sent still works. */
  isLive: boolean
  onRetry: () => void
}

/** The one line or notice under the cells. */
export function CodeStatus({
  checking,
  result,
  note,
  isLive,
  onRetry,
}: CodeStatusProps): ReactElement {
  const wasResent = result?.kind === "resent"
  const info = note ? WHILE_LIVE[note] : wasResent ? RESENT : undefined
  useAnnouncement(wasResent && isLive ? info : undefined)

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
  if (!isLive) return <Notice tone="error" {...(note ? ONCE_ENDED[note] : EXPIRED)} />
  if (info) return <Notice tone={note === "slowMail" ? "warning" : "info"} message={info} />
  return (
    <AppText tone="quiet">
      It works for {CODE_LIFE_SECONDS / 60} minutes. If it has not come, look in your spam folder.
    </AppText>
  )
}
