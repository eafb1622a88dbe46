import type { ReactElement } from "react"
import BellOff from "lucide-react-native/icons/bell-off"
import BellRing from "lucide-react-native/icons/bell-ring"
import Send from "lucide-react-native/icons/send"
import SquarePlus from "lucide-react-native/icons/square-plus"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { MenuRow } from "@/components/Common/MenuRow"
import { Notice } from "@/components/Common/Notice"
import { RowGroup } from "@/components/Common/RowGroup"
import { SwitchRow } from "@/components/Common/SwitchRow"
import { showToast } from "@/components/Common/Toasts"
import { useSendTestPushMutation } from "@/services/api/alertsApi"
import { useGateways } from "@/services/hooks/useGateways"

import { INSTALL_HINTS } from "./installHints"
import { type PushObstacle, useDevicePush } from "./useDevicePush"

const LABEL = "Alerts on this device"

const OBSTACLES: Record<PushObstacle, string> = {
  native: "Only while the app is open.",
  serverOff: "Only while the app is open, as this server has no push set up.",
  insecure: "Only while the app is open, as this address does not use HTTPS.",
  needsInstall: "Only while the app is open, until you install it on your home screen.",
  unsupported: "Only while the app is open, as this browser cannot receive pushes.",
  denied:
    "Blocked. To get them while the app is closed, allow notifications in your browser's settings for this site.",
}

interface DeviceAlertsProps {
  /** Where the server pushes for this sign-in. */
  pushEndpoint: string | null
  emailIsOn: boolean
}

/** What reaches this device while the app is closed, as the browser and the server both have it. */
export function DeviceAlerts({ pushEndpoint, emailIsOn }: DeviceAlertsProps): ReactElement | null {
  const { browserApp } = useGateways()
  const { isKnown, obstacle, endpoint, busy, problem, turn } = useDevicePush()
  const [sendTest, testing] = useSendTestPushMutation()
  if (!isKnown) return null
  const isOn = !obstacle && endpoint === pushEndpoint
  const platform = browserApp?.installPlatform()
  const otherwise = emailIsOn
    ? "When it is closed, they come by email."
    : "When it is closed, nothing reaches you."
  const hint = isOn
    ? "They arrive even when the app is closed."
    : `Only while the app is open. ${otherwise}`

  async function test(): Promise<void> {
    if (testing.isLoading) return
    const { error } = await sendTest({})
    if (!error) showToast("Test sent. It should appear in a few seconds.")
  }

  async function install(): Promise<void> {
    if (platform && !(await browserApp?.offerInstall())) showToast(INSTALL_HINTS[platform], "info")
  }

  return (
    <>
      <RowGroup>
        {obstacle ? (
          <MenuRow
            icon={BellOff}
            label={LABEL}
            value={obstacle === "denied" ? OBSTACLES.denied : `${OBSTACLES[obstacle]} ${otherwise}`}
          />
        ) : (
          <SwitchRow
            icon={BellRing}
            label={LABEL}
            hint={busy ? "One moment…" : hint}
            value={isOn}
            onChange={(on) => void turn(on)}
          />
        )}
        {isOn && <MenuRow icon={Send} label="Send a test" onPress={() => void test()} />}
        {platform && (
          <MenuRow
            icon={SquarePlus}
            label="Install the app"
            value={INSTALL_HINTS[platform]}
            onPress={platform === "ios" ? undefined : () => void install()}
          />
        )}
      </RowGroup>
      {problem && !obstacle && <Notice tone="error" message={problem} />}
      <FailureNotice error={testing.error} onDismiss={testing.reset} />
    </>
  )
}
