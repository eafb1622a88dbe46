import { type ReactElement, useId, useRef } from "react"
import type { TextInput } from "react-native"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
import { suggestAddress } from "@core/rules/addressTypos"
import { RESEND_SECONDS } from "@core/rules/codeAttempts"
import { waitInWords } from "@core/rules/text"

import { CodeCells } from "./CodeCells"
import { CodeStatus } from "./CodeStatus"
import { type CodeActions, useCodeEntry } from "./useCodeEntry"
import { useSecondsUntil } from "./useSecondsUntil"

interface CodeEntryProps extends CodeActions {
  awaited: AwaitedCode
  title?: string
  onChangeAddress?: () => void
}

/** The code step of every flow that mails one. Give it a new `key` for each new challenge. */
export function CodeEntry({
  awaited,
  title = "Check your email",
  onChangeAddress,
  ...actions
}: CodeEntryProps): ReactElement {
  const input = useRef<TextInput>(null)
  const statusId = useId()
  const entry = useCodeEntry(actions)
  const { result } = entry
  const wait = useSecondsUntil(awaited.resendAt)
  const needsNewCode = useSecondsUntil(awaited.expiresAt) === 0
  const meant = onChangeAddress && suggestAddress(awaited.email)

  function resend(): void {
    input.current?.focus()
    entry.resend()
  }

  const isWrong = result?.kind === "failed" && result.failure.code === "wrong_code"
  const resendLabel = needsNewCode ? "Send a new code" : "Resend code"
  const waitLabel = wait <= RESEND_SECONDS ? `${wait} s` : waitInWords(wait)

  return (
    <YStack gap="$xl">
      <YStack gap="$xs">
        <Heading size="large" textAlign="center" marginBottom="$xs">
          {title}
        </Heading>
        <AppText size="large" tone="quiet" textAlign="center">
          {awaited.note || needsNewCode ? "Codes go to" : "Enter the code that we sent to"}
        </AppText>
        <AppText size="large" bold textAlign="center">
          {awaited.email}
        </AppText>
        {meant && (
          <AppText tone="danger" textAlign="center">
            Did you mean {meant}?
          </AppText>
        )}
      </YStack>
      <YStack gap="$md">
        <CodeCells
          ref={input}
          digits={entry.digits}
          onChangeText={entry.edit}
          onSubmit={entry.submit}
          invalid={isWrong && entry.digits === ""}
          busy={entry.busy === "verify"}
          describedBy={statusId}
        />
        <YStack id={statusId} minHeight={40}>
          <CodeStatus
            checking={entry.busy === "verify"}
            result={result}
            note={awaited.note}
            isLive={!needsNewCode}
            onRetry={() => {
              input.current?.focus()
              entry.submit()
            }}
          />
        </YStack>
        <Button
          kind={needsNewCode ? "primary" : "secondary"}
          label={wait > 0 ? `${resendLabel} in ${waitLabel}` : resendLabel}
          disabled={wait > 0 || entry.busy === "verify"}
          busy={entry.busy === "resend"}
          onPress={resend}
        />
        {wait > RESEND_SECONDS && (
          <Notice
            message="A device that is already signed in can end this wait: open Profile, then Devices, and lift the pause."
            action={{ label: "I have lifted it", onPress: resend }}
          />
        )}
        {onChangeAddress && (
          <Button kind="link" label="Use a different email" onPress={onChangeAddress} />
        )}
      </YStack>
    </YStack>
  )
}
