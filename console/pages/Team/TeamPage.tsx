import { type ReactElement, useState } from "react"
import ListPlus from "lucide-react-native/icons/list-plus"
import QrCode from "lucide-react-native/icons/qr-code"
import SearchX from "lucide-react-native/icons/search-x"
import UserPlus from "lucide-react-native/icons/user-plus"
import { XStack, YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { SearchField } from "@/components/Common/SearchField"
import { InvitationList } from "@/screens/Invitations/InvitationList"
import { InviteSheet } from "@/screens/Invitations/InviteSheet"
import { GiveRolesSheet } from "@/screens/Manager/Team/GiveRolesSheet"
import { JoinCodeSheet } from "@/screens/Manager/Team/JoinCodeSheet"
import { FILTER_LABELS } from "@/screens/Manager/Team/TeamFilterSheet"
import { useTeamSelection } from "@/screens/Manager/Team/useTeamSelection"
import { useTeamPagesInfiniteQuery } from "@/services/api/membersApi"
import { useReadOrgQuery } from "@/services/api/orgsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useSettledText } from "@/services/hooks/useSettledText"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { recordId } from "@core/contract/common"
import { memberFilter } from "@core/contract/members"

import { Dropdown } from "../../components/Dropdown"
import { PagedTable } from "../../components/PagedTable"
import { useAddress } from "../../navigation/address"
import { ImportPeople } from "../Invitations/ImportPeople"
import { JoinPoster } from "../Organisation/JoinPoster"
import { MemberDrawer } from "./MemberDrawer"
import { teamColumns } from "./teamColumns"

const SHOW_OPTIONS = Object.entries(FILTER_LABELS).map(([value, label]) => ({ value, label }))

export function TeamPage(): ReactElement {
  const { orgId } = useMembership()
  const { params, amend } = useAddress()
  const org = useReadOrgQuery({ params: { id: orgId } }).currentData
  const roles = useTeamJobRoles().currentData?.items ?? []
  const [typed, setTyped] = useState("")
  const [openUserId, setOpenUserId] = useState<string>()
  const [sheet, setSheet] = useState<"code" | "invite" | "give">()
  const [importing, setImporting] = useState(false)
  const closeSheet = (): void => setSheet(undefined)

  const show = memberFilter.catch("all").parse(params.show)
  const jobRoleId = recordId.safeParse(params.role).data
  const search = useSettledText(typed.trim()) || undefined
  const list = { params: { id: orgId }, query: { show, jobRoleId, search } }
  const members = useTeamPagesInfiniteQuery(list)
  const selection = useTeamSelection(list)
  const selected = selection.ids

  function showEveryone(): void {
    setTyped("")
    amend({ params: { show: undefined, role: undefined } })
  }

  function finishGiving(): void {
    closeSheet()
    selection.clear()
  }

  return (
    <>
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          compact
          icon={ListPlus}
          label="Invite from a list"
          disabled={importing}
          onPress={() => setImporting(true)}
        />
        <Button
          compact
          kind="secondary"
          icon={UserPlus}
          label="Invite by email"
          onPress={() => setSheet("invite")}
        />
        <Button
          compact
          kind="secondary"
          icon={QrCode}
          label="Join link and QR code"
          onPress={() => setSheet("code")}
        />
      </XStack>
      {importing && <ImportPeople />}
      <InvitationList />
      <XStack flexWrap="wrap" alignItems="flex-end" gap="$lg">
        <YStack flexGrow={2} flexShrink={1} flexBasis={240}>
          <SearchField label="Search the team" value={typed} onChangeText={setTyped} />
        </YStack>
        <YStack flexGrow={1} flexShrink={1} flexBasis={130}>
          <Dropdown
            label="Show"
            options={SHOW_OPTIONS}
            value={show}
            onChange={(value) => amend({ params: { show: value } })}
          />
        </YStack>
        <YStack flexGrow={1} flexShrink={1} flexBasis={130}>
          <Dropdown
            label="Job role"
            options={[
              { value: "", label: "Any" },
              ...roles.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={jobRoleId ?? ""}
            onChange={(value) => amend({ params: { role: value || undefined } })}
          />
        </YStack>
      </XStack>
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          compact
          label={selected.size > 0 ? `Give job roles (${selected.size})` : "Give job roles"}
          disabled={selected.size === 0}
          onPress={() => setSheet("give")}
        />
        <Button
          compact
          kind="link"
          label="Select all"
          busy={selection.adding}
          onPress={() => void selection.addAll()}
        />
        {selected.size > 0 && (
          <Button compact kind="link" label="Clear" onPress={selection.clear} />
        )}
      </XStack>
      <FailureNotice error={selection.error} />
      <PagedTable
        caption="Team"
        query={members}
        columns={teamColumns({
          roles,
          selected,
          onToggle: selection.toggle,
          onOpen: setOpenUserId,
        })}
        keyOf={(member) => member.userId}
        empty={{
          icon: SearchX,
          title: "Nobody matches",
          action: { label: "Show everyone", onPress: showEveryone },
        }}
      />
      {openUserId && <MemberDrawer userId={openUserId} onClose={() => setOpenUserId(undefined)} />}
      {sheet === "give" && (
        <GiveRolesSheet userIds={[...selected]} onGiven={finishGiving} onClose={closeSheet} />
      )}
      {sheet === "code" && <JoinCodeSheet onPrint={() => window.print()} onClose={closeSheet} />}
      {sheet === "invite" && <InviteSheet onClose={closeSheet} />}
      {sheet === "code" && org && <JoinPoster org={org} />}
    </>
  )
}
