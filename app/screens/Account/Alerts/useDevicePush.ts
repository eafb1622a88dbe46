import { useCallback, useEffect, useState } from "react"

import { usePushKeyQuery } from "@/services/api/alertsApi"
import type { WebPushState } from "@/services/gateways/push"
import { useGateways } from "@/services/hooks/useGateways"
import { turnPushOff, turnPushOn } from "@/services/live/webPush"
import { useAppDispatch } from "@/store/hooks"

/** Why pushes cannot be turned on here. */
export type PushObstacle =
  "native" | "serverOff" | "insecure" | "needsInstall" | "unsupported" | "denied"

interface DevicePush {
  /** False until both the browser and the server have answered. */
  isKnown: boolean
  obstacle: PushObstacle | undefined
  /** The endpoint that this browser holds, which the server may since have dropped. */
  endpoint: string | undefined
  busy: boolean
  problem: string | undefined
  /** Resolves to whether it worked. */
  turn: (on: boolean) => Promise<boolean>
}

export function useDevicePush(): DevicePush {
  const dispatch = useAppDispatch()
  const {
    push: { webPush },
    browserApp,
    lifecycle,
  } = useGateways()
  const publicKey = usePushKeyQuery({}, { skip: !webPush }).data?.publicKey
  const [device, setDevice] = useState<WebPushState>()
  const [busy, setBusy] = useState(false)
  const [problem, setProblem] = useState<string>()

  const readDevice = useCallback(
    async () =>
      setDevice(await webPush?.state().catch((): WebPushState => ({ permission: "unsupported" }))),
    [webPush],
  )
  // Permission is changed in the browser's settings, so it is read again on each return from there.
  useEffect(() => {
    void readDevice()
    return lifecycle.onChange(() => void readDevice())
  }, [lifecycle, readDevice])

  function obstacle(): PushObstacle | undefined {
    if (!webPush) return "native"
    if (publicKey === null) return "serverOff"
    const permission = device?.permission
    if (permission === "unsupported" && browserApp?.installPlatform() === "ios")
      return "needsInstall"
    return permission === "granted" || permission === "default" ? undefined : permission
  }

  async function turn(on: boolean): Promise<boolean> {
    if (busy || !publicKey) return false
    setBusy(true)
    const failure = await dispatch(on ? turnPushOn(publicKey) : turnPushOff())
    await readDevice()
    setProblem(failure)
    setBusy(false)
    return !failure
  }

  return {
    isKnown: !webPush || (device !== undefined && publicKey !== undefined),
    obstacle: obstacle(),
    endpoint: device?.permission === "granted" ? device.endpoint : undefined,
    busy,
    problem,
    turn,
  }
}
