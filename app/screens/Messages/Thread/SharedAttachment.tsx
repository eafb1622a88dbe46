import { type ReactElement, useEffect, useState } from "react"
import { Image, StyleSheet } from "react-native"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FieldError } from "@/components/Common/FieldError"
import { Loading } from "@/components/Common/Loading"
import { Tappable } from "@/components/Common/Tappable"
import { formatSize } from "@/components/Messages/wording"
import { fetchAttachment, openAttachment } from "@/services/chat/attachments"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useAppDispatch } from "@/store/hooks"
import type { Attachment } from "@core/contract/chat"

import { FileLine } from "./FileLine"
import { PhotoViewer } from "./PhotoViewer"

const PHOTO_FRAME = {
  width: "100%",
  justifyContent: "center",
  overflow: "hidden",
  borderRadius: "$md",
  backgroundColor: "$chip",
} as const

interface SharedProps {
  attachment: Attachment
}

function useOpening(
  attachment: Attachment,
  how: "open" | "share",
): { busy: boolean; problem?: string; open(): void } {
  const dispatch = useAppDispatch()
  const [state, setState] = useState<"idle" | "busy" | "failed">("idle")
  return {
    busy: state === "busy",
    problem:
      state === "failed"
        ? "It could not be opened. Check your connection and try again."
        : undefined,
    open() {
      setState("busy")
      dispatch(openAttachment(attachment, how)).then(
        () => setState("idle"),
        () => setState("failed"),
      )
    },
  }
}

export function SharedFile({ attachment }: SharedProps): ReactElement {
  const { busy, problem, open } = useOpening(attachment, "open")
  const { name, sizeBytes } = attachment
  return (
    <>
      <Tappable label={`Open ${name}, ${formatSize(sizeBytes)}`} disabled={busy} onPress={open}>
        <FileLine name={name} sizeBytes={sizeBytes} busy={busy} />
      </Tappable>
      <FieldError message={problem} />
    </>
  )
}

export function SharedPhoto({ attachment }: SharedProps): ReactElement {
  const dispatch = useAppDispatch()
  const offline = useIsOffline()
  const opening = useOpening(attachment, "share")
  /** Null once the download has failed. */
  const [uri, setUri] = useState<string | null>()
  const [tries, setTries] = useState(0)
  const [enlarged, setEnlarged] = useState(false)

  useEffect(() => {
    dispatch(fetchAttachment(attachment)).then(setUri, () => setUri(null))
  }, [dispatch, attachment, offline, tries])

  function retry(): void {
    setUri(undefined)
    setTries(tries + 1)
  }

  const { name, width, height } = attachment
  const aspectRatio = width && height ? width / height : 1
  // The frame has its final size from the start, so the thread does not jump as photos load.
  const frame = { ...PHOTO_FRAME, aspectRatio: Math.min(1.6, Math.max(0.75, aspectRatio)) }
  if (uri === undefined) {
    return (
      <YStack {...frame}>
        <Loading />
      </YStack>
    )
  }
  if (uri === null) {
    return (
      <Tappable onPress={retry} {...frame}>
        <AppText textAlign="center" padding="$md">
          This photo did not load. Tap to try again.
        </AppText>
      </Tappable>
    )
  }
  return (
    <>
      <Tappable label={`View photo ${name}`} onPress={() => setEnlarged(true)} {...frame}>
        <Image source={{ uri }} style={StyleSheet.absoluteFill} onError={() => setUri(null)} />
      </Tappable>
      {enlarged && (
        <PhotoViewer
          uri={uri}
          name={name}
          aspectRatio={aspectRatio}
          onClose={() => setEnlarged(false)}
        >
          <FieldError message={opening.problem} />
          <Button
            compact
            kind="secondary"
            label="Save or share"
            busy={opening.busy}
            onPress={opening.open}
          />
        </PhotoViewer>
      )}
    </>
  )
}
