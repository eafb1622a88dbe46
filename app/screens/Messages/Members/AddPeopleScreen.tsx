import type { ReactElement } from "react"

import { AppText } from "@/components/Common/AppText"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useEditConversationMutation, useReadConversationQuery } from "@/services/api/chatApi"

import { PeoplePicker } from "./PeoplePicker"

export function AddPeopleScreen({ navigation, route }: ScreenProps<"AddPeople">): ReactElement {
  const params = { id: route.params.conversationId }
  const details = useReadConversationQuery({ params })
  const [edit, editing] = useEditConversationMutation()

  async function submit(add: string[]): Promise<void> {
    if ((await edit({ params, body: { add } })).data) navigation.goBack()
  }

  const conversation = details.currentData
  if (!conversation) {
    return (
      <Page>
        <QueryView query={details}>{() => null}</QueryView>
      </Page>
    )
  }
  return (
    <PeoplePicker
      orgId={conversation.orgId}
      alreadyIn={new Set(conversation.memberIds)}
      submitLabel="Add"
      error={editing.error}
      onSubmit={submit}
    >
      <AppText tone="quiet">The people you add can read the earlier messages too.</AppText>
    </PeoplePicker>
  )
}
