import { type ReactElement, useState } from "react"
import X from "lucide-react-native/icons/x"
import { ScrollView, XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { FieldError } from "@/components/Common/FieldError"
import { IconButton } from "@/components/Common/IconButton"
import { Notice } from "@/components/Common/Notice"
import { attachFile, isPhoto, prepareFile } from "@/services/chat/attachments"
import { sendDraft } from "@/services/chat/outbox"
import type { LocalFile } from "@/services/gateways/mediaTypes"
import { useGateways } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { draftChanged, EMPTY_DRAFT } from "@/store/draftsSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { type Absence, sendFrame } from "@core/contract/chat"
import { isolate } from "@core/rules/text"

import { type AttachChoice, AttachMenu } from "./AttachMenu"
import { CameraSheet } from "./CameraSheet"
import { FileLine } from "./FileLine"
import { MessageInput } from "./MessageInput"
import { ShareSheet } from "./ShareSheet"

function absenceInWords({ reason, name }: Absence): string {
  const who = isolate(name ?? "")
  return {
    deactivated: `${who} is deactivated, and cannot read this unless they are reactivated.`,
    left: `${who} has left the organisation, and cannot read this.`,
    deleted: "This person has deleted their account, and cannot read this.",
    alone: "Nobody else is in this conversation, so nobody can read this now.",
  }[reason]
}

interface ComposerProps {
  conversationId: string
  absence: Absence | null | undefined
}

export function Composer({ conversationId, absence }: ComposerProps): ReactElement {
  const dispatch = useAppDispatch()
  const { media } = useGateways()
  const offline = useIsOffline()
  const { text, files } = useAppSelector(({ drafts }) => drafts[conversationId] ?? EMPTY_DRAFT)
  const [preparing, setPreparing] = useState(0)
  const [problem, setProblem] = useState<string>()
  const [undecoded, setUndecoded] = useState<LocalFile>()
  const [panel, setPanel] = useState<"menu" | "camera" | "location">()
  const closePanel = (): void => setPanel(undefined)

  function remove(file: LocalFile): void {
    dispatch(draftChanged({ conversationId, files: files.filter((other) => other !== file) }))
    media.discard(file)
  }

  async function attach(picking: Promise<LocalFile | null>): Promise<void> {
    closePanel()
    setProblem(undefined)
    const picked = await picking.catch(() => setProblem("That file could not be read"))
    if (!picked) return
    setPreparing((count) => count + 1)
    const file = await prepareFile(media, picked)
    setPreparing((count) => count - 1)
    if (file) setProblem(dispatch(attachFile(conversationId, file)))
    else setUndecoded(picked)
  }

  function settleUndecoded(file: LocalFile, keep: boolean): void {
    setUndecoded(undefined)
    if (keep) setProblem(dispatch(attachFile(conversationId, { ...file, undecoded: true })))
    else media.discard(file)
  }

  function choose(choice: AttachChoice): void {
    if (choice === "photo") void attach(media.pickPhoto())
    else if (choice === "file") void attach(media.pickFile())
    else setPanel(choice)
  }

  const { data: words, error } = sendFrame.shape.text.safeParse(text)

  return (
    <>
      {absence && <Notice tone="warning" message={absenceInWords(absence)} />}
      {offline && (
        <AppText role="status" tone="quiet">
          Sending needs a connection. Your draft is kept.
        </AppText>
      )}
      {problem ? (
        <Notice tone="error" message={problem} onDismiss={() => setProblem(undefined)} />
      ) : null}
      {preparing > 0 && (
        <AppText role="status" tone="quiet">
          Preparing…
        </AppText>
      )}
      {undecoded && (
        <Notice
          tone="warning"
          message={`${isolate(undecoded.name)} cannot be shown as a photo here. It can go as a file, with its metadata, which may say where and when it was taken.`}
          action={{ label: "Attach as a file", onPress: () => settleUndecoded(undecoded, true) }}
          onDismiss={() => settleUndecoded(undecoded, false)}
        />
      )}
      {files.length > 0 && (
        <ScrollView
          maxHeight={132}
          flexGrow={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 4 }}
        >
          {files.map((file) => (
            <XStack
              key={file.uri}
              alignItems="center"
              padding="$xs"
              borderRadius="$md"
              backgroundColor="$sunken"
            >
              <FileLine {...file} thumbnail={isPhoto(file) ? file.uri : undefined} />
              <IconButton icon={X} label={`Remove ${file.name}`} onPress={() => remove(file)} />
            </XStack>
          ))}
        </ScrollView>
      )}
      {panel === "menu" && <AttachMenu onChoose={choose} />}
      <MessageInput
        text={text}
        onChangeText={(typed) => dispatch(draftChanged({ conversationId, text: typed }))}
        menuOpen={panel === "menu"}
        onToggleMenu={() => setPanel(panel ? undefined : "menu")}
        canSend={!offline && preparing === 0 && !error && (Boolean(words) || files.length > 0)}
        onSend={() => dispatch(sendDraft(conversationId))}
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
