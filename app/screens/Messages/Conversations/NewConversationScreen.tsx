import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { TextField } from "@/components/Common/TextField"
import { PeoplePicker } from "@/screens/Messages/Members/PeoplePicker"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useCreateConversationMutation } from "@/services/api/chatApi"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { conversationTitle } from "@core/contract/chat"

export function NewConversationScreen({
  navigation,
}: ScreenProps<"NewConversation">): ReactElement {
  const { user } = useMe()
  const { orgId } = useMembership()
  const [create, creating] = useCreateConversationMutation()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(conversationTitle),
    defaultValues: { title: "" },
  })

  function submit(memberIds: string[]): Promise<unknown> {
    return handleSubmit(async ({ title }) => {
      const { data } = await create({ params: { id: orgId }, body: { title, memberIds } })
      if (data) navigation.replace("Thread", { conversationId: data.id })
    })()
  }

  return (
    <PeoplePicker
      orgId={orgId}
      alreadyIn={new Set([user.id])}
      edited={formState.isDirty}
      submitLabel="Start conversation"
      error={creating.error}
      onSubmit={submit}
    >
      <TextField control={control} name="title" label="Title" />
    </PeoplePicker>
  )
}
