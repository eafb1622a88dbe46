import { useState } from "react"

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
}

interface RowActions<Kind> {
  /** What each row is waiting for, by id. */
  busy: Partial<Record<string, Kind>>
  refusal: RowRefusal | undefined
  dismiss: () => void
  run: (action: RowAction<Kind>) => void
}

/** Tracks the writes that a list's rows make, and keeps a refusal after its row has gone. */
export function useRowActions<Kind>(): RowActions<Kind> {
  const [busy, setBusy] = useState<RowActions<Kind>["busy"]>({})
  const [refusal, setRefusal] = useState<RowRefusal>()

  async function run(action: RowAction<Kind>): Promise<void> {
    const { id, kind, about, send } = action
    setRefusal(undefined)
    setBusy((all) => ({ ...all, [id]: kind }))
    try {
      await send()
    } catch (error) {
      setRefusal({ about, error, onRetry: () => void run(action) })
    } finally {
      setBusy((all) => ({ ...all, [id]: undefined }))
    }
  }

  return { busy, refusal, run, dismiss: () => setRefusal(undefined) }
}
