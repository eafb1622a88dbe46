import { type ReactElement, useCallback, useState } from "react"
import ListChecks from "lucide-react-native/icons/list-checks"
import QrCode from "lucide-react-native/icons/qr-code"
import SearchX from "lucide-react-native/icons/search-x"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import UserCheck from "lucide-react-native/icons/user-check"
import UserPlus from "lucide-react-native/icons/user-plus"
import { XStack, YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { SearchField } from "@/components/Common/SearchField"
import { Section } from "@/components/Common/Section"
import { CONSOLE_URL } from "@/config/server"
import { InvitationList } from "@/screens/Invitations/InvitationList"
import { InviteSheet } from "@/screens/Invitations/InviteSheet"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useTeamPagesInfiniteQuery } from "@/services/api/membersApi"
import { useGateways } from "@/services/hooks/useGateways"
import { useMembership } from "@/services/hooks/useMembership"
import { useSettledText } from "@/services/hooks/useSettledText"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { memberFilter } from "@core/contract/members"

import { GiveRolesSheet } from "./GiveRolesSheet"
import { JoinCodeSheet } from "./JoinCodeSheet"
import { jobRolesOf } from "./memberLines"
import { MemberRow } from "./MemberRow"
import { FILTER_LABELS, type TeamFilter, TeamFilterSheet } from "./TeamFilterSheet"
import { useTeamSelection } from "./useTeamSelection"

const PAGE_SIZE = 100

export function TeamScreen({ navigation, route }: ScreenProps<"Team">): ReactElement {
  const { orgId } = useMembership()
  const { links } = useGateways()
  const roles = useTeamJobRoles().currentData?.items ?? []
  const [typed, setTyped] = useState("")
  const [filter, setFilter] = useState<TeamFilter>({
    show: memberFilter.catch("all").parse(route.params?.show),
  })
  const [selecting, setSelecting] = useState(false)
  const [sheet, setSheet] = useState<"filter" | "code" | "invite" | "give" | undefined>(
    route.params?.open,
  )
  const closeSheet = (): void => setSheet(undefined)

  const search = useSettledText(typed.trim()) || undefined
  const list = { params: { id: orgId }, query: { ...filter, search, limit: PAGE_SIZE } }
  const members = useTeamPagesInfiniteQuery(list)
  const selection = useTeamSelection(list)
  const openMember = useCallback(
    (userId: string) => navigation.navigate("Member", { userId }),
    [navigation],
  )

  function stopSelecting(): void {
    closeSheet()
    setSelecting(false)
    selection.clear()
  }

  function showEveryone(): void {
    setTyped("")
    setFilter({ show: "all" })
  }

  const roleName = roles.find(({ id }) => id === filter.jobRoleId)?.name
  const filtersOn = Number(filter.show !== "all") + Number(filter.jobRoleId !== undefined)
  const nobody =
    filter.show === "newcomers" && !search
      ? { icon: UserCheck, title: "Everyone has a job role" }
      : { icon: SearchX, title: "Nobody matches" }

  return (
    <Page
      scroll={false}
      action={
        <XStack>
          <IconButton
            icon={QrCode}
            colour="onBar"
            label="Join link and QR code"
            onPress={() => setSheet("code")}
          />
          <IconButton
            icon={UserPlus}
            colour="onBar"
            label="Invite by email"
            onPress={() => setSheet("invite")}
          />
        </XStack>
      }
      footer={
        selecting && (
          <>
            <FailureNotice error={selection.error} />
            <Button
              label={
                selection.ids.size > 0 ? `Give job roles (${selection.ids.size})` : "Give job roles"
              }
              disabled={selection.ids.size === 0}
              onPress={() => setSheet("give")}
            />
          </>
        )
      }
    >
      <PagedList
        query={members}
        gap={0}
        keyOf={(member) => member.userId}
        header={
          <YStack gap="$sm" marginBottom={-8}>
            <XStack alignItems="center" gap="$xs">
              <YStack flex={1}>
                <SearchField label="Search the team" value={typed} onChangeText={setTyped} />
              </YStack>
              <IconButton
                icon={SlidersHorizontal}
                label="Filter"
                badge={filtersOn}
                onPress={() => setSheet("filter")}
              />
            </XStack>
            {!search && filtersOn === 0 && <InvitationList />}
            <Section
              title={[FILTER_LABELS[filter.show], roleName].filter(Boolean).join(" · ")}
              action={
                selecting ? (
                  <XStack flexWrap="wrap" flexShrink={1}>
                    <Button
                      compact
                      kind="link"
                      label="Select all"
                      busy={selection.adding}
                      onPress={() => void selection.addAll()}
                    />
                    <Button compact kind="link" label="Cancel" onPress={stopSelecting} />
                  </XStack>
                ) : (
                  <Button
                    compact
                    kind="link"
                    icon={ListChecks}
                    label="Select"
                    onPress={() => setSelecting(true)}
                  />
                )
              }
            />
          </YStack>
        }
        renderItem={(member) => (
          <MemberRow
            member={member}
            jobRoles={jobRolesOf(member, roles)}
            selected={selecting ? selection.ids.has(member.userId) : undefined}
            onPress={selecting ? selection.toggle : openMember}
          />
        )}
        empty={{ ...nobody, action: { label: "Show everyone", onPress: showEveryone } }}
      />
      <TeamFilterSheet
        open={sheet === "filter"}
        filter={filter}
        roles={roles}
        onChange={setFilter}
        onClose={closeSheet}
      />
      {sheet === "invite" && <InviteSheet onClose={closeSheet} />}
      {sheet === "code" && (
        <JoinCodeSheet
          onPrint={() => void links.open(`${CONSOLE_URL}/organisation?org=${orgId}`)}
          onClose={closeSheet}
        />
      )}
      {sheet === "give" && (
        <GiveRolesSheet userIds={[...selection.ids]} onGiven={stopSelecting} onClose={closeSheet} />
      )}
    </Page>
  )
}
