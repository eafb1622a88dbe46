import { sendRequest } from "@/services/api/client"
import type { LocalFile } from "@/services/gateways/mediaTypes"
import { draftChanged, EMPTY_DRAFT } from "@/store/draftsSlice"
import { type Outgoing, outgoingChanged, queued, unqueued } from "@/store/outboxSlice"
import { shareBegan } from "@/store/shareSlice"
import type { AppThunk } from "@/store/types"
import type { Attachment, Message, Point } from "@core/contract/chat"

import { guardAgainstStall } from "./stallGuard"

type Content = Pick<Outgoing, "text" | "file" | "minutes">

/** The uploads under way, by client id, so that they can be called off. */
const uploads = new Map<string, AbortController>()

export function failed(clientId: string, problem: string): ReturnType<typeof outgoingChanged> {
  return outgoingChanged({
    clientId,
    status: "failed",
    problem,
    point: undefined,
    mayHaveArrived: false,
  })
}

function upload(clientId: string, file: LocalFile): AppThunk<Promise<string>> {
  return async (dispatch, _, { media }) => {
    const data = await media.asForm(file).catch(() => {
      throw new Error("The file is no longer on this device. Attach it again.")
    })
    const controller = new AbortController()
    uploads.set(clientId, controller)
    const { data: stored, error } = await guardAgainstStall(
      ({ signal, onProgress }) =>
        dispatch(
          sendRequest<Attachment>({
            method: "POST",
            url: "/uploads",
            data,
            // Under the client's usual JSON type, axios would send the form as JSON.
            headers: { "Content-Type": "multipart/form-data" },
            idempotencyKey: clientId,
            timeout: 0,
            signal,
            onUploadProgress: ({ progress = 0 }) => {
              onProgress()
              dispatch(outgoingChanged({ clientId, progress }))
            },
          }),
        ),
      controller,
    )
    uploads.delete(clientId)
    if (stored) return stored.path
    throw new Error(controller.signal.aborted ? "The upload stalled." : error.message)
  }
}

function locate(): AppThunk<Promise<Point>> {
  return (_, __, { location }) =>
    guardAgainstStall(
      ({ signal }) =>
        new Promise<Point>((found, lost) => {
          const giveUp = (): void => lost(new Error("Your position could not be found."))
          signal.addEventListener("abort", giveUp)
          location.current().then(found, giveUp)
        }),
    )
}

/** Uploads its file or reads its position. The `sender` service takes it from there. */
export function retryOutgoing(entry: Outgoing): AppThunk<Promise<void>> {
  const { clientId, file, minutes } = entry
  return async (dispatch) => {
    dispatch(outgoingChanged({ clientId, status: "preparing", progress: 0, problem: undefined }))
    try {
      const uploaded = file && (entry.uploaded ?? (await dispatch(upload(clientId, file))))
      const point = minutes ? await dispatch(locate()) : undefined
      dispatch(outgoingChanged({ clientId, status: "waiting", uploaded, point }))
    } catch (error) {
      dispatch(failed(clientId, (error as Error).message))
    }
  }
}

export function sendContent(conversationId: string, content: Content): AppThunk {
  return (dispatch, _, { randomId }) => {
    const entry: Outgoing = {
      clientId: randomId(),
      conversationId,
      status: "preparing",
      ...content,
    }
    dispatch(queued(entry))
    void dispatch(retryOutgoing(entry))
  }
}

/** Each file is a message of its own, in the order attached. The text goes with the last. */
export function sendDraft(conversationId: string): AppThunk {
  return (dispatch, getState) => {
    const { text, files } = getState().drafts[conversationId] ?? EMPTY_DRAFT
    for (const file of files.slice(0, -1)) dispatch(sendContent(conversationId, { file }))
    dispatch(sendContent(conversationId, { text: text.trim() || undefined, file: files.at(-1) }))
    dispatch(draftChanged({ conversationId, ...EMPTY_DRAFT }))
  }
}

export function callOffUpload(clientId: string): void {
  uploads.get(clientId)?.abort()
}

export function dropOutgoing({ clientId, file }: Outgoing): AppThunk {
  return (dispatch, _, { media }) => {
    dispatch(unqueued(clientId))
    callOffUpload(clientId)
    if (file) media.discard(file)
  }
}

/** Throws away what was written to a conversation that the user has left. */
export function dropUnsent(conversationId: string): AppThunk {
  return (dispatch, getState, { media }) => {
    const { outbox, drafts } = getState()
    for (const entry of outbox)
      if (entry.conversationId === conversationId) dispatch(dropOutgoing(entry))
    drafts[conversationId]?.files.forEach((file) => media.discard(file))
    dispatch(draftChanged({ conversationId, ...EMPTY_DRAFT }))
  }
}

/** The user's own messages acknowledge their entries, whether they come live or in a page. */
export function acknowledge(messages: Message[]): AppThunk {
  return (dispatch, getState) => {
    const { outbox, session } = getState()
    for (const entry of outbox) {
      const posted = messages.find(
        ({ clientId, senderId }) => clientId === entry.clientId && senderId === session.userId,
      )
      if (!posted) continue
      dispatch(dropOutgoing(entry))
      if (!entry.minutes || !posted.liveLocation) continue
      const endsAt = Date.parse(posted.liveLocation.expiresAt)
      dispatch(shareBegan({ conversationId: entry.conversationId, messageId: posted.id, endsAt }))
    }
  }
}
