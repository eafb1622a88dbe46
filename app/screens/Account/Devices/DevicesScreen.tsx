import { type ReactElement, useState } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { showToast } from "@/components/Common/Toasts"
import {
  useDevicePagesInfiniteQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from "@/services/api/accountApi"
import { asFailure } from "@/services/api/failure"
import type { Device } from "@core/contract/account"

import { DeviceCard } from "./DeviceCard"
import { PauseNotice } from "./PauseNotice"

interface SignOutSheetProps {
  target: Device | "others"
  onClose: () => void
}

function SignOutSheet({ target, onClose }: SignOutSheetProps): ReactElement {
  const [signOutOne, one] = useSignOutDeviceMutation()
  const [signOutOthers, others] = useSignOutOtherDevicesMutation()
  const isAll = target === "others"

  async function confirm(): Promise<void> {
    const { error } = await (isAll ? signOutOthers({}) : signOutOne({ params: { id: target.id } }))
    // Not found means that it has already been signed out.
    if (error && asFailure(error).code !== "not_found") return
    showToast(isAll ? "Other devices signed out" : `${target.name} signed out`)
    onClose()
  }

  return (
    <ConfirmSheet
      open
      danger
      title={isAll ? "Sign out all other devices?" : `Sign out ${target.name}?`}
      message={`${isAll ? "They" : "It"} will need a new emailed code to sign in again. You stay signed in here.`}
      confirmLabel="Sign out"
      busy={one.isLoading || others.isLoading}
      error={one.error ?? others.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  )
}

export function DevicesScreen(): ReactElement {
  const devices = useDevicePagesInfiniteQuery({})
  const [target, setTarget] = useState<SignOutSheetProps["target"] | null>(null)
  const hasOthers = devices.data?.pages[0]?.items.some(({ current }) => !current)
  return (
    <Page
      scroll={false}
      footer={
        hasOthers && (
          <Button
            kind="danger"
            label="Sign out all other devices"
            onPress={() => setTarget("others")}
          />
        )
      }
    >
      <PagedList
        query={devices}
        keyOf={({ id }) => id}
        renderItem={(device) => <DeviceCard device={device} onSignOut={() => setTarget(device)} />}
        header={
          <>
            <PauseNotice />
            <AppText tone="quiet">
              These are signed in to your account. Sign out any that you have lost or do not know.
            </AppText>
          </>
        }
        empty={{ title: "No devices are signed in" }}
      />
      {target && <SignOutSheet target={target} onClose={() => setTarget(null)} />}
    </Page>
  )
}
