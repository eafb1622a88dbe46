import { type ReactElement, useState } from "react"

import { QueryView } from "@/components/Common/QueryView"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import { usePreviewDeletionQuery } from "@/services/api/accountApi"
import { deleteOwnAccount } from "@/services/session/signInThunks"
import { useAppDispatch } from "@/store/hooks"

import { DeletionConfirm } from "./DeletionConfirm"
import { DeletionSummary, type AffectedOrg } from "./DeletionSummary"
import { HandOverSheet } from "./HandOverSheet"

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch()
  const preview = usePreviewDeletionQuery({})
  const [handingOver, setHandingOver] = useState<AffectedOrg | null>(null)
  return (
    <NarrowPage>
      <QueryView query={preview}>
        {({ organisations }) => (
          <>
            <DeletionSummary
              organisations={organisations}
              handOver={{ label: "Choose a new manager", onPress: setHandingOver }}
            />
            <DeletionConfirm onDelete={(confirm) => dispatch(deleteOwnAccount(confirm))} />
          </>
        )}
      </QueryView>
      {handingOver && <HandOverSheet org={handingOver} onClose={() => setHandingOver(null)} />}
    </NarrowPage>
  )
}
