import type { ReactElement } from "react"
import Camera from "lucide-react-native/icons/camera"
import FileText from "lucide-react-native/icons/file-text"
import Picture from "lucide-react-native/icons/image"
import MapPin from "lucide-react-native/icons/map-pin"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon } from "@/components/Common/Icon"
import { Tappable } from "@/components/Common/Tappable"

const CHOICES = [
  { choice: "camera", label: "Camera", icon: Camera },
  { choice: "photo", label: "Photo", icon: Picture },
  { choice: "file", label: "File", icon: FileText },
  { choice: "location", label: "Location", icon: MapPin },
] as const

export type AttachChoice = (typeof CHOICES)[number]["choice"]

interface AttachMenuProps {
  onChoose: (choice: AttachChoice) => void
}

/** Part of the page and not a sheet: iOS will not open a picker while a sheet is closing. */
export function AttachMenu({ onChoose }: AttachMenuProps): ReactElement {
  return (
    <XStack flexWrap="wrap" gap="$xs">
      {CHOICES.map(({ choice, label, icon }) => (
        <Tappable
          key={choice}
          onPress={() => onChoose(choice)}
          flexGrow={1}
          minWidth={68}
          alignItems="center"
          gap="$xs"
          padding="$sm"
          borderRadius="$md"
          backgroundColor="$payPanel"
        >
          <Icon of={icon} size={24} colour="bar" />
          <AppText bold size="small" tone="brand">
            {label}
          </AppText>
        </Tappable>
      ))}
    </XStack>
  )
}
