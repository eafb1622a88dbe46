import { type ReactElement, useState } from "react"
import BellOff from "lucide-react-native/icons/bell-off"
import LogOut from "lucide-react-native/icons/log-out"
import Pencil from "lucide-react-native/icons/pencil"
import UserPlus from "lucide-react-native/icons/user-plus"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { MenuRow } from "@/components/Common/MenuRow"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { PersonRow } from "@/components/Common/PersonRow"
import { RowGroup } from "@/components/Common/RowGroup"
import { SwitchRow } from "@/components/Common/SwitchRow"
import type { ScreenProps } from "@/screens/ScreenProps"
import {
  useEditConversationMutation,
  useMuteConversationMutation,
  useParticipantPagesInfiniteQuery,
  useReadConversationQuery,
} from "@/services/api/chatApi"
import { useMe } from "@/services/hooks/useMe"
import { membershipIn } from "@/store/workspaceSlice"
import type { Participant } from "@core/contract/chat"
import { can } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import { LeaveSheet } from "./LeaveSheet"
import { RenameSheet } from "./RenameSheet"

export function ConversationMembersScreen({
  navigation,
  route,
}: ScreenProps<"ConversationMembers">): ReactElement {
  const { conversationId } = route.params
  const params = { id: conversationId }
  const me = useMe()
  const { currentData: conversation } = useReadConversationQuery({ params })
  const members = useParticipantPagesInfiniteQuery({ params })
  const [edit, editing] = useEditConversationMutation()
  const [removing, setRemoving] = useState<Participant>()
  const [renaming, setRenaming] = useState(false)
  const [leaving, setLeaving] = useState(false)
  const [mute, muting] = useMuteConversationMutation()
  const manages = can(membershipIn(me, conversation?.orgId ?? null), "chat.manage")
  const isTeam = conversation?.staffId === null && !conversation.shiftId
  const editable = isTeam && manages
  const canLeave = isTeam || (Boolean(conversation?.shiftId) && manages)

  function stopRemoving(): void {
    setRemoving(undefined)
    editing.reset()
  }

  async function remove({ userId }: Participant): Promise<void> {
    if ((await edit({ params, body: { remove: [userId] } })).data) stopRemoving()
  }

  return (
    <Page scroll={false}>
      <PagedList
        query={members}
        gap={0}
        keyOf={({ userId }) => userId}
        header={
          conversation && (
            <>
              <FailureNotice error={muting.error} onDismiss={muting.reset} />
              <RowGroup>
                <SwitchRow
                  icon={BellOff}
                  label="Mute"
                  hint="No alerts for its new messages"
                  value={conversation.muted}
                  disabled={muting.isLoading}
                  onChange={(muted) => void mute({ params, body: { muted } })}
                />
                {editable && (
                  <MenuRow
                    icon={Pencil}
                    label="Rename"
                    value={conversation.title}
                    onPress={() => setRenaming(true)}
                  />
                )}
                {editable && (
                  <MenuRow
                    icon={UserPlus}
                    label="Add people"
                    onPress={() => navigation.navigate("AddPeople", { conversationId })}
                  />
                )}
                {canLeave && (
                  <MenuRow
                    danger
                    icon={LogOut}
                    label="Leave conversation"
                    onPress={() => setLeaving(true)}
                  />
                )}
              </RowGroup>
            </>
          )
        }
        renderItem={(member) => (
          <PersonRow
            name={member.name}
            trailing={
              editable &&
              member.userId !== me.user.id && (
                <Button
                  compact
                  kind="link"
                  label="Remove"
                  accessibilityLabel={`Remove ${member.name}`}
                  onPress={() => setRemoving(member)}
                />
              )
            }
          >
            {member.role === "manager" && <AppText tone="quiet">Manager</AppText>}
          </PersonRow>
        )}
        empty={{ title: "No members" }}
      />
      {renaming && conversation && (
        <RenameSheet conversation={conversation} onClose={() => setRenaming(false)} />
      )}
      {leaving && conversation && (
        <LeaveSheet
          conversation={conversation}
          onLeft={() => navigation.popToTop()}
          onClose={() => setLeaving(false)}
        />
      )}
      {removing && (
        <ConfirmSheet
          open
          danger
          title={`Remove ${isolate(removing.name)}?`}
          message="They are told, and will no longer see this conversation. What they wrote stays."
          confirmLabel="Remove"
          busy={editing.isLoading}
          error={editing.error}
          onConfirm={() => void remove(removing)}
          onClose={stopRemoving}
        />
      )}
    </Page>
  )
}
