import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import { Loading } from "@/components/Common/Loading"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import { useReadMeQuery } from "@/services/api/accountApi"
import { useAppDispatch } from "@/store/hooks"
import { signOut } from "@/store/sessionThunks"

/** Shown between a sign-in and the first word of which organisations the user belongs to. */
export function OpeningScreen(): ReactElement {
  const dispatch = useAppDispatch()
  const me = useReadMeQuery({})
  return (
    <Page
      title="Shift Timesheet"
      footer={
        me.isError && (
          <Button kind="link" label="Sign out" onPress={() => void dispatch(signOut())} />
        )
      }
    >
      <QueryView query={me}>{() => <Loading />}</QueryView>
    </Page>
  )
}
