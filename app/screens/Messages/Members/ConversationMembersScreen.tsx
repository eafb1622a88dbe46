import { type ReactElement, useState } from "react"
import Pencil from "lucide-react-native/icons/pencil"
import UserPlus from "lucide-react-native/icons/user-plus"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { MenuRow } from "@/components/Common/MenuRow"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { PersonRow } from "@/components/Common/PersonRow"
import { RowGroup } from "@/components/Common/RowGroup"
import type { ScreenProps } from "@/screens/ScreenProps"
import {
  useEditConversationMutation,
  useParticipantPagesInfiniteQuery,
  useReadConversationQuery,
} from "@/services/api/chatApi"
import { useMe } from "@/services/hooks/useMe"
import { membershipIn } from "@/store/workspaceSlice"
import type { Participant } from "@core/contract/chat"
import { can } from "@core/rules/permissions"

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
  const editable =
    conversation?.staffId === null && can(membershipIn(me, conversation.orgId), "chat.manage")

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
          editable && (
            <RowGroup>
              <MenuRow
                icon={Pencil}
                label="Rename"
                value={conversation.title}
                onPress={() => setRenaming(true)}
              />
              <MenuRow
                icon={UserPlus}
                label="Add people"
                onPress={() => navigation.navigate("AddPeople", { conversationId })}
              />
            </RowGroup>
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
      {removing && (
        <ConfirmSheet
          open
          danger
          title={`Remove ${removing.name}?`}
          message="They will no longer see this conversation. What they wrote stays."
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
