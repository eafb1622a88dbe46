import { useEffect, useState } from "react"

import { asFailure } from "@/services/api/failure"

import { useIsOffline } from "./useIsOffline"

export interface RowRefusal {
  /** What the row was, since it has often left the list by now. */
  about: string
  error: unknown
  onRetry: () => void
}

interface RowAction<Kind> {
  id: string
  kind: Kind
  about: string
  send: () => Promise<unknown>
  /** Asks the server whether the write took effect, for when its reply was lost. */
  tookEffect?: () => Promise<boolean>
  onDone?: () => void
}

interface RowActions<Kind> {
  /** What each row is waiting for, by id. */
  busy: Partial<Record<string, Kind>>
  refusal: RowRefusal | undefined
  dismiss: () => void
  run: (action: RowAction<Kind>) => void
}

/**
 * Tracks the writes that a list's rows make, and keeps a refusal after its row has gone. A write
 * whose reply was lost counts as done as soon as the server is seen to have it.
 */
export function useRowActions<Kind>(): RowActions<Kind> {
  const offline = useIsOffline()
  const [busy, setBusy] = useState<RowActions<Kind>["busy"]>({})
  const [failed, setFailed] = useState<{ action: RowAction<Kind>; error: unknown }>()

  useEffect(() => {
    if (!failed || !asFailure(failed.error).unconfirmed) return undefined
    let isCurrent = true
    const settle = (tookEffect: boolean): void => {
      if (!tookEffect || !isCurrent) return
      setFailed(undefined)
      failed.action.onDone?.()
    }
    // If this read fails too, it is made again when the connection changes.
    failed.action.tookEffect?.().then(settle, () => undefined)
    return () => {
      isCurrent = false
    }
  }, [failed, offline])

  async function run(action: RowAction<Kind>): Promise<void> {
    const { id, kind } = action
    setFailed(undefined)
    setBusy((all) => ({ ...all, [id]: kind }))
    try {
      await action.send()
      action.onDone?.()
    } catch (error) {
      setFailed({ action, error })
    } finally {
      setBusy((all) => ({ ...all, [id]: undefined }))
    }
  }

  const refusal = failed && {
    about: failed.action.about,
    error: failed.error,
    onRetry: () => void run(failed.action),
  }
  return { busy, refusal, run, dismiss: () => setFailed(undefined) }
}
