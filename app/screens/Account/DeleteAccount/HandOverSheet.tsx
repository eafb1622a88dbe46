import { type ReactElement, useDeferredValue, useState } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { PersonRow } from "@/components/Common/PersonRow"
import { QueryView } from "@/components/Common/QueryView"
import { SearchField } from "@/components/Common/SearchField"
import { Sheet } from "@/components/Common/Sheet"
import { showToast } from "@/components/Common/Toasts"
import { useEditMemberMutation, useTeamPagesInfiniteQuery } from "@/services/api/membersApi"
import type { Member } from "@core/contract/members"
import { isolate } from "@core/rules/text"

import type { AffectedOrg } from "./DeletionSummary"

const SHOWN = 20

interface HandOverSheetProps {
  org: AffectedOrg
  onClose: () => void
}

export function HandOverSheet({ org, onClose }: HandOverSheetProps): ReactElement {
  const { orgId: id, orgName } = org
  const [search, setSearch] = useState("")
  const [chosen, setChosen] = useState<Member | null>(null)
  const query = { show: "active", search: useDeferredValue(search), limit: SHOWN } as const
  const team = useTeamPagesInfiniteQuery({ params: { id }, query })
  const [editMember, promotion] = useEditMemberMutation()

  async function promote({ userId, displayName }: Member): Promise<void> {
    const { error } = await editMember({ params: { id, userId }, body: { role: "manager" } })
    if (error) return
    showToast(`${isolate(displayName)} is now a manager`)
    onClose()
  }

  if (chosen) {
    // The same Sheet as below, and not a ConfirmSheet, so that it stays open between the steps.
    const chooseAgain = (): void => setChosen(null)
    return (
      <Sheet
        open
        title={`Make ${isolate(chosen.displayName)} a manager?`}
        onClose={chooseAgain}
        footer={
          <>
            <Button
              label="Make manager"
              busy={promotion.isLoading}
              onPress={() => void promote(chosen)}
            />
            <Button kind="link" label="Cancel" onPress={chooseAgain} />
          </>
        }
      >
        <FailureNotice error={promotion.error} />
        <AppText size="large">
          They will be able to run shifts, approve hours and see everyone's pay at {orgName}.
        </AppText>
      </Sheet>
    )
  }
  return (
    <Sheet open title="Choose a new manager" onClose={onClose}>
      <SearchField label="Search the team" value={search} onChangeText={setSearch} />
      <QueryView query={team}>
        {({ pages: [page] }) => {
          const staff = page?.items.filter(({ role }) => role === "staff") ?? []
          return (
            <YStack>
              {staff.map((member) => (
                <PersonRow
                  key={member.userId}
                  name={member.displayName}
                  onPress={() => setChosen(member)}
                >
                  <AppText tone="quiet">{member.email}</AppText>
                </PersonRow>
              ))}
              {staff.length === 0 && <AppText tone="quiet">Nobody matches that search.</AppText>}
              {page?.nextCursor && <AppText tone="quiet">Search to find the others.</AppText>}
            </YStack>
          )
        }}
      </QueryView>
    </Sheet>
  )
}
