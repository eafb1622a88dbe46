import type { ReactElement } from "react"
import { formatDistanceStrict } from "date-fns/formatDistanceStrict"
import Clock from "lucide-react-native/icons/clock"
import LogIn from "lucide-react-native/icons/log-in"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { Pill } from "@/components/Common/Pill"
import { serverNow } from "@/services/serverClock"
import type { Device } from "@core/contract/account"
import { MINUTE_MS } from "@core/rules/time"

function ago(instant: string): string {
  if (serverNow() - Date.parse(instant) < 2 * MINUTE_MS) return "just now"
  return formatDistanceStrict(instant, serverNow(), { addSuffix: true })
}

interface DeviceCardProps {
  device: Device
  onSignOut: () => void
}

export function DeviceCard({ device, onSignOut }: DeviceCardProps): ReactElement {
  const { name, current, lastUsedAt, createdAt } = device
  const signOut = (
    <Button
      compact
      kind="secondary"
      label="Sign out"
      accessibilityLabel={`Sign out ${name}`}
      onPress={onSignOut}
    />
  )
  return (
    <Card footer={current ? undefined : signOut}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <AppText bold size="large">
          {name}
        </AppText>
        {current && <Pill tone="green" label="This device" />}
      </XStack>
      <IconLine icon={Clock}>{current ? "In use now" : `Last used ${ago(lastUsedAt)}`}</IconLine>
      <IconLine icon={LogIn}>Signed in {ago(createdAt)}</IconLine>
    </Card>
  )
}
