import { type ReactElement, useState } from "react"
import X from "lucide-react-native/icons/x"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { FieldError } from "@/components/Common/FieldError"
import { IconButton } from "@/components/Common/IconButton"
import { Notice } from "@/components/Common/Notice"
import { isPhoto, prepareFile } from "@/services/chat/attachments"
import { sendContent } from "@/services/chat/outbox"
import type { LocalFile } from "@/services/gateways/mediaTypes"
import { useGateways } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { readDraft, saveDraft } from "@/services/offline/savedChats"
import { useAppDispatch } from "@/store/hooks"
import { sendFrame } from "@core/contract/chat"

import { type AttachChoice, AttachMenu } from "./AttachMenu"
import { CameraSheet } from "./CameraSheet"
import { FileLine } from "./FileLine"
import { MessageInput } from "./MessageInput"
import { ShareSheet } from "./ShareSheet"

interface ComposerProps {
  conversationId: string
}

export function Composer({ conversationId }: ComposerProps): ReactElement {
  const dispatch = useAppDispatch()
  const { media } = useGateways()
  const offline = useIsOffline()
  const [text, setText] = useState(() => dispatch(readDraft(conversationId)))
  const [file, setFile] = useState<LocalFile>()
  const [preparing, setPreparing] = useState(false)
  const [problem, setProblem] = useState<string>()
  const [panel, setPanel] = useState<"menu" | "camera" | "location">()
  const closePanel = (): void => setPanel(undefined)

  function changeText(typed: string): void {
    setText(typed)
    dispatch(saveDraft(conversationId, typed))
  }

  function replaceFile(next?: LocalFile): void {
    if (file) media.discard(file)
    setFile(next)
  }

  async function attach(picking: Promise<LocalFile | null>): Promise<void> {
    closePanel()
    setProblem(undefined)
    const picked = await picking.catch(() => setProblem("That file could not be read"))
    if (!picked) return
    setPreparing(true)
    const prepared = await prepareFile(media, picked)
    setPreparing(false)
    setProblem(prepared.problem)
    if (prepared.file) replaceFile(prepared.file)
  }

  function choose(choice: AttachChoice): void {
    if (choice === "photo") void attach(media.pickPhoto())
    else if (choice === "file") void attach(media.pickFile())
    else setPanel(choice)
  }

  const { data: words, error } = sendFrame.shape.text.safeParse(text)

  function send(): void {
    dispatch(sendContent(conversationId, { text: words || undefined, file }))
    changeText("")
    setFile(undefined)
  }

  return (
    <>
      {offline && (
        <AppText role="status" tone="quiet">
          Sending needs a connection. Your draft is kept.
        </AppText>
      )}
      {problem ? (
        <Notice tone="error" message={problem} onDismiss={() => setProblem(undefined)} />
      ) : null}
      {preparing && (
        <AppText role="status" tone="quiet">
          Preparing…
        </AppText>
      )}
      {file && (
        <XStack alignItems="center" padding="$xs" borderRadius="$md" backgroundColor="$sunken">
          <FileLine {...file} thumbnail={isPhoto(file) ? file.uri : undefined} />
          <IconButton icon={X} label={`Remove ${file.name}`} onPress={() => replaceFile()} />
        </XStack>
      )}
      {panel === "menu" && <AttachMenu onChoose={choose} />}
      <MessageInput
        text={text}
        onChangeText={changeText}
        menuOpen={panel === "menu"}
        onToggleMenu={() => setPanel(panel ? undefined : "menu")}
        canSend={!offline && !preparing && !error && Boolean(words || file)}
        onSend={send}
      />
      <FieldError message={error?.issues[0]?.message} />
      {panel === "camera" && (
        <CameraSheet
          onPhoto={(photo) => void attach(Promise.resolve(photo))}
          onClose={closePanel}
        />
      )}
      {panel === "location" && <ShareSheet conversationId={conversationId} onClose={closePanel} />}
    </>
  )
}
