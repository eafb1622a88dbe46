import { useCallback, useEffect, useState } from "react"

import { sendRequest } from "@/services/api/client"
import type { Failure } from "@/services/api/failure"
import { useAppDispatch } from "@/store/hooks"
import { invitationRoutes, type ListPreview } from "@core/contract/invitations"
import { fillPath } from "@core/contract/route"
import { LIST_TOO_LARGE, MAX_LIST_BYTES } from "@core/rules/invitations"

interface Reading {
  list: Blob
  preview?: ListPreview
  failure?: Failure
}

interface ListReading extends Omit<Reading, "list"> {
  isReading: boolean
  readAgain: () => void
}

/** Has the server read a list. A preview is given only while it is that of the present list. */
export function useListPreview(orgId: string, list: Blob | undefined): ListReading {
  const dispatch = useAppDispatch()
  const [reading, setReading] = useState<Reading>()
  const [round, setRound] = useState(0)

  useEffect(() => {
    if (!list || list.size > MAX_LIST_BYTES) return undefined
    let isCurrent = true
    const data = new FormData()
    data.append("file", list, "list")
    const url = fillPath(invitationRoutes.previewList.path, { id: orgId })
    const headers = { "Content-Type": "multipart/form-data" }
    void dispatch(sendRequest<ListPreview>({ method: "POST", url, data, headers })).then(
      (outcome) => isCurrent && setReading({ list, preview: outcome.data, failure: outcome.error }),
    )
    return () => void (isCurrent = false)
  }, [dispatch, list, orgId, round])

  const readAgain = useCallback(() => {
    setReading(undefined)
    setRound((count) => count + 1)
  }, [])
  if (list && list.size > MAX_LIST_BYTES) {
    return { isReading: false, readAgain, failure: { kind: "refused", message: LIST_TOO_LARGE } }
  }
  const current = reading?.list === list ? reading : undefined
  return { ...current, isReading: list !== undefined && !current, readAgain }
}
