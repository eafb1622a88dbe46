import { type ReactElement, useState } from "react"
import Send from "lucide-react-native/icons/send"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { MAX_SHIFTS_AT_ONCE } from "@core/rules/shifts"
import { counted } from "@core/rules/text"

import { DeleteDraftsSheet } from "./DeleteDraftsSheet"
import { SendAllSheet } from "./SendAllSheet"

interface DraftActionsProps {
  orgId: string
  /** The drafts in view. */
  shiftIds: string[]
  /** Follows the count, as in "35 drafts in this week". */
  where?: string
}

/** Send all and Delete all. Each acts on the drafts that were in view when it was tapped. */
export function DraftActions({ orgId, shiftIds, where }: DraftActionsProps): ReactElement {
  const [sending, setSending] = useState<string[]>()
  const [deleting, setDeleting] = useState<string[]>()
  const stopDeleting = (): void => setDeleting(undefined)
  return (
    <>
      {shiftIds.length > 0 && (
        <XStack
          flexWrap="wrap"
          alignItems="center"
          gap="$sm"
          padding="$md"
          borderRadius="$md"
          backgroundColor="$sunken"
        >
          <AppText bold flexGrow={1}>
            {counted(shiftIds.length, "draft")} {where}
          </AppText>
          <XStack flexWrap="wrap" flexShrink={1} gap="$sm">
            <Button compact icon={Send} label="Send all" onPress={() => setSending(shiftIds)} />
            <Button
              compact
              kind="danger"
              label="Delete all"
              onPress={() => setDeleting(shiftIds.slice(0, MAX_SHIFTS_AT_ONCE))}
            />
          </XStack>
        </XStack>
      )}
      {sending && (
        <SendAllSheet orgId={orgId} shiftIds={sending} onClose={() => setSending(undefined)} />
      )}
      {deleting && (
        <DeleteDraftsSheet
          orgId={orgId}
          shiftIds={deleting}
          onDeleted={stopDeleting}
          onClose={stopDeleting}
        />
      )}
    </>
  )
}
