import { type ReactElement, useId, useRef } from "react"
import type { TextInput } from "react-native"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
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
  const { result, needsNewCode } = entry
  const wait = useSecondsUntil(Math.max(awaited.resendAt, entry.waitEndsAt))

  const isWrong = result?.kind === "failed" && result.failure.code === "wrong_code"
  const resendLabel = needsNewCode ? "Send a new code" : "Resend code"
  const waitLabel = wait <= 60 ? `${wait} s` : waitInWords(wait)

  return (
    <YStack gap="$xl">
      <YStack gap="$xs">
        <Heading size="large" textAlign="center" marginBottom="$xs">
          {title}
        </Heading>
        <AppText size="large" tone="quiet" textAlign="center">
          Enter the code that we sent to
        </AppText>
        <AppText size="large" bold textAlign="center">
          {awaited.email}
        </AppText>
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
            heldBack={awaited.heldBack}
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
          onPress={() => {
            input.current?.focus()
            entry.resend()
          }}
        />
        {onChangeAddress && (
          <Button kind="link" label="Use a different email" onPress={onChangeAddress} />
        )}
      </YStack>
    </YStack>
  )
}
