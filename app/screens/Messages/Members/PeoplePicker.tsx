import { type ReactElement, type ReactNode, useState } from "react"
import SearchX from "lucide-react-native/icons/search-x"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { CheckRow } from "@/components/Common/CheckRow"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { SearchField } from "@/components/Common/SearchField"
import { Section } from "@/components/Common/Section"
import { useTeamSelection } from "@/screens/Manager/Team/useTeamSelection"
import { UnsavedGuard } from "@/screens/UnsavedGuard"
import { useTeamPagesInfiniteQuery } from "@/services/api/membersApi"
import { useSettledText } from "@/services/hooks/useSettledText"

interface PeoplePickerProps {
  orgId: string
  /** Those who are in the conversation whatever is chosen. */
  alreadyIn: ReadonlySet<string>
  /** Fields above the list, and whether anything has been typed in them. */
  children?: ReactNode
  edited?: boolean
  submitLabel: string
  error: unknown
  onSubmit: (userIds: string[]) => Promise<unknown>
}

/** A page on which a manager ticks people of the team. */
export function PeoplePicker({
  orgId,
  alreadyIn,
  children,
  edited = false,
  submitLabel,
  error,
  onSubmit,
}: PeoplePickerProps): ReactElement {
  const [typed, setTyped] = useState("")
  const [saving, setSaving] = useState(false)
  const search = useSettledText(typed).trim() || undefined
  const list = { params: { id: orgId }, query: { show: "active" as const, search } }
  const people = useTeamPagesInfiniteQuery(list)
  const selection = useTeamSelection(list)
  const chosen = [...selection.ids].filter((userId) => !alreadyIn.has(userId))

  function submit(): void {
    setSaving(true)
    void onSubmit(chosen).finally(() => setSaving(false))
  }

  return (
    <Page
      scroll={false}
      footer={
        <>
          <FailureNotice error={error ?? selection.error} />
          <Button
            label={chosen.length > 0 ? `${submitLabel} (${chosen.length})` : submitLabel}
            disabled={chosen.length === 0}
            busy={saving}
            onPress={submit}
          />
        </>
      }
    >
      <PagedList
        query={people}
        gap={0}
        keyOf={({ userId }) => userId}
        header={
          <YStack gap="$sm">
            {children}
            <Section
              title="People"
              action={
                <Button
                  compact
                  kind="link"
                  label="Select all"
                  busy={selection.adding}
                  onPress={() => void selection.addAll()}
                />
              }
            />
            <SearchField label="Search the team" value={typed} onChangeText={setTyped} />
          </YStack>
        }
        renderItem={({ userId, displayName, role }) => (
          <CheckRow
            label={displayName}
            hint={role === "manager" ? "Manager" : undefined}
            checked={alreadyIn.has(userId) || selection.ids.has(userId)}
            disabled={alreadyIn.has(userId)}
            onChange={() => selection.toggle(userId)}
          />
        )}
        empty={{ icon: SearchX, title: "Nobody matches", hint: "Try another part of their name." }}
      />
      <UnsavedGuard when={(edited || chosen.length > 0) && !saving} />
    </Page>
  )
}
