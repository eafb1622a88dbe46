import { type ReactElement, useState } from "react"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import Flag from "lucide-react-native/icons/flag"
import Trash from "lucide-react-native/icons/trash"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { MenuRow } from "@/components/Common/MenuRow"
import { RowGroup } from "@/components/Common/RowGroup"
import { Sheet } from "@/components/Common/Sheet"
import { showToast } from "@/components/Common/Toasts"
import {
  useEraseMessageMutation,
  useHideSenderMutation,
  useReportMessageMutation,
} from "@/services/api/chatApi"
import { useMe } from "@/services/hooks/useMe"
import { useAppDispatch } from "@/store/hooks"
import { threadActions } from "@/store/threadsSlice"
import { membershipIn } from "@/store/workspaceSlice"
import type { Message } from "@core/contract/chat"
import { previewOf } from "@core/rules/chat"
import { can } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

type Choice = "delete" | "remove" | "report" | "hide" | "show"

function wordsFor(
  choice: Choice,
  name: string,
): { label: string; explains: string; confirm: string } {
  const words = {
    delete: {
      label: "Delete message",
      explains:
        "It goes for everyone, and cannot be brought back. People may already have read it.",
      confirm: "Delete",
    },
    remove: {
      label: "Remove message",
      explains:
        "It goes for everyone, and cannot be brought back. They see that a manager removed it.",
      confirm: "Remove",
    },
    report: {
      label: "Report to the managers",
      explains: `The managers see this one message, and that you reported it. ${name} is not told, unless they are the only manager.`,
      confirm: "Report",
    },
    hide: {
      label: `Hide messages from ${name}`,
      explains:
        "You will not see what they write in any conversation here, or be alerted to it. They are not told. To undo it, open the options of a hidden message.",
      confirm: "Hide",
    },
    show: {
      label: `Show messages from ${name}`,
      explains: "You will see all their messages again, the earlier ones too.",
      confirm: "Show",
    },
  }
  return words[choice]
}

const ICONS = { delete: Trash, remove: Trash, report: Flag, hide: EyeOff, show: Eye }

interface MessageMenuProps {
  message: Message
  onClose: () => void
}

/** The choice and its confirmation share a sheet, since iOS cannot open one as another closes. */
export function MessageMenu({ message, onClose }: MessageMenuProps): ReactElement {
  const { id: messageId, conversationId, orgId, senderId } = message
  const dispatch = useAppDispatch()
  const me = useMe()
  const [erase] = useEraseMessageMutation()
  const [report] = useReportMessageMutation()
  const [hide] = useHideSenderMutation()
  const [chosen, setChosen] = useState<Choice>()
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({})

  let choices: Choice[] = ["report", "hide"]
  if (senderId === me.user.id) choices = ["delete"]
  else if (message.kind === "hidden") choices = ["show"]
  else if (can(membershipIn(me, orgId), "chat.moderate")) choices = [...choices, "remove"]

  async function act(choice: Choice): Promise<void> {
    const params = { id: conversationId, messageId }
    if (choice === "report") {
      await report({ params }).unwrap()
      showToast("Message reported to the managers")
    } else if (choice === "hide" || choice === "show") {
      await hide({
        params: { id: orgId, userId: senderId },
        body: { hidden: choice === "hide" },
      }).unwrap()
      dispatch(threadActions.threadsPurged(orgId))
    } else {
      dispatch(
        threadActions.messageErased({ conversationId, message: await erase({ params }).unwrap() }),
      )
    }
  }

  function confirm(choice: Choice): void {
    setAttempt({ busy: true })
    act(choice).then(onClose, (error: unknown) => setAttempt({ error }))
  }

  const name = isolate(message.senderName)
  const words = chosen && wordsFor(chosen, name)
  const destroys = (choice: Choice): boolean => choice === "delete" || choice === "remove"
  return (
    <Sheet
      open
      title={words ? `${words.label}?` : "Message options"}
      onClose={onClose}
      footer={
        words && (
          <>
            <Button
              kind={destroys(chosen) ? "danger" : "primary"}
              label={words.confirm}
              busy={attempt.busy}
              onPress={() => confirm(chosen)}
            />
            <Button kind="link" label="Cancel" onPress={onClose} />
          </>
        )
      }
    >
      <FailureNotice error={attempt.error} />
      <AppText tone="quiet">{`${name}: ${isolate(previewOf(message))}`}</AppText>
      {words ? (
        <AppText size="large">{words.explains}</AppText>
      ) : (
        <RowGroup>
          {choices.map((choice) => (
            <MenuRow
              key={choice}
              icon={ICONS[choice]}
              label={wordsFor(choice, name).label}
              danger={destroys(choice)}
              onPress={() => setChosen(choice)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  )
}
