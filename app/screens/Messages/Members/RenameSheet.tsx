import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Sheet } from "@/components/Common/Sheet"
import { TextField } from "@/components/Common/TextField"
import { useEditConversationMutation } from "@/services/api/chatApi"
import { type Conversation, conversationTitle } from "@core/contract/chat"

interface RenameSheetProps {
  conversation: Conversation
  onClose: () => void
}

export function RenameSheet({
  conversation: { id, title },
  onClose,
}: RenameSheetProps): ReactElement {
  const [edit, editing] = useEditConversationMutation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(conversationTitle),
    defaultValues: { title },
  })
  const submit = handleSubmit(async (body) => {
    if ((await edit({ params: { id }, body })).data) onClose()
  })
  return (
    <Sheet
      open
      title="Rename"
      onClose={onClose}
      footer={<Button label="Save" busy={editing.isLoading} onPress={() => void submit()} />}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={editing.error} />
    </Sheet>
  )
}
