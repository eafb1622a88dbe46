import { type ComponentType, type ReactElement, useEffect, useState } from "react"
import MapPin from "lucide-react-native/icons/map-pin"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { IconLine } from "@/components/Common/IconLine"
import { Pill } from "@/components/Common/Pill"
import { ageInWords } from "@/components/Messages/wording"
import { serverNow } from "@/services/serverClock"
import type { LiveLocation, Point } from "@core/contract/chat"
import { timeIn } from "@core/rules/time"

interface LocationCardProps {
  location: LiveLocation
  zone: string
  Map: ComponentType<Point> | null
  onOpenInMaps: (position: string) => void
  /** Given for the sender alone. */
  onStop?: () => void
}

export function LocationEnded(): ReactElement {
  return <IconLine icon={MapPinOff}>Live location ended</IconLine>
}

export function LocationCard({
  location: { lat, lng, updatedAt, expiresAt },
  zone,
  Map,
  onOpenInMaps,
  onStop,
}: LocationCardProps): ReactElement {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), 1000)
    return () => clearInterval(timer)
  }, [])
  if (now >= Date.parse(expiresAt)) return <LocationEnded />

  const position = `${lat.toFixed(5)}, ${lng.toFixed(5)}`
  return (
    <YStack gap="$sm">
      <Pill tone="green" icon={MapPin} label={`Live location until ${timeIn(expiresAt, zone)}`} />
      {Map && (
        <YStack
          role="img"
          aria-label="Map of the shared position"
          height={160}
          borderRadius="$md"
          overflow="hidden"
        >
          <Map lat={lat} lng={lng} />
        </YStack>
      )}
      <YStack>
        <AppText bold size="large" userSelect="text">
          {position}
        </AppText>
        <AppText tone="quiet">Updated {ageInWords(now - Date.parse(updatedAt))}</AppText>
      </YStack>
      <XStack flexWrap="wrap" gap="$xs">
        <Button
          compact
          kind="secondary"
          label="Open in Maps"
          onPress={() => onOpenInMaps(position)}
        />
        {onStop && <Button compact kind="link" label="Stop" onPress={onStop} />}
      </XStack>
    </YStack>
  )
}
