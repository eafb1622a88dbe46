import type { ReactElement } from "react"
import MapPin from "lucide-react-native/icons/map-pin"

import { IconLine } from "@/components/Common/IconLine"
import { showToast } from "@/components/Common/Toasts"
import { useGateways } from "@/services/hooks/useGateways"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { shareStopped } from "@/store/shareSlice"
import { mapsLink } from "@/utils/mapsLink"
import type { Message } from "@core/contract/chat"

import { LocationCard, LocationEnded } from "./LocationCard"

interface SharedLocationProps {
  message: Message
  own: boolean
  /** False for a saved copy, which cannot say whether the share is running. */
  known: boolean
  zone: string
}

export function SharedLocation({
  message: { id: messageId, conversationId, liveLocation },
  own,
  known,
  zone,
}: SharedLocationProps): ReactElement {
  const dispatch = useAppDispatch()
  const { links, location } = useGateways()
  const stopping = useAppSelector(({ share }) =>
    share.stopping.some((ref) => ref.messageId === messageId),
  )

  async function openInMaps(position: string): Promise<void> {
    if (!(await links.open(mapsLink(position)))) showToast("No maps app was found", "info")
  }

  if (stopping)
    return <IconLine icon={MapPin}>Stopping. Others may still see your last position.</IconLine>
  if (!liveLocation && !known) return <IconLine icon={MapPin}>Live location</IconLine>
  if (!liveLocation) return <LocationEnded />
  return (
    <LocationCard
      location={liveLocation}
      zone={zone}
      Map={location.Map}
      onOpenInMaps={(position) => void openInMaps(position)}
      onStop={
        own
          ? () =>
              dispatch(
                shareStopped({
                  conversationId,
                  messageId,
                  endsAt: Date.parse(liveLocation.expiresAt),
                }),
              )
          : undefined
      }
    />
  )
}
