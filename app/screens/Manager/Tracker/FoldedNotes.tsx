import { type ReactElement, useState } from "react"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { YStack } from "tamagui"

import { Icon } from "@/components/Common/Icon"
import { IconLine } from "@/components/Common/IconLine"
import { LinkedText } from "@/components/Common/LinkedText"
import { Tappable } from "@/components/Common/Tappable"

const MAX_UNFOLDED_LENGTH = 90
const MAX_UNFOLDED_LINES = 2

interface FoldedNotesProps {
  notes: string
}

/** Long notes start folded to one line, so that the replies under them stay on the screen. */
export function FoldedNotes({ notes }: FoldedNotesProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false)
  const text = <LinkedText>{notes}</LinkedText>
  if (notes.length <= MAX_UNFOLDED_LENGTH && notes.split("\n").length <= MAX_UNFOLDED_LINES) {
    return <IconLine icon={StickyNote}>{text}</IconLine>
  }
  return (
    <YStack marginVertical={-8}>
      <Tappable
        flexDirection="row"
        alignItems="center"
        gap="$xs"
        onPress={() => setUnfolded(!unfolded)}
      >
        <IconLine icon={StickyNote} tone="brand">
          {unfolded ? "Hide notes" : "Show notes"}
        </IconLine>
        <Icon of={unfolded ? ChevronUp : ChevronDown} size={16} colour="bar" />
      </Tappable>
      {unfolded && <YStack paddingBottom="$sm">{text}</YStack>}
    </YStack>
  )
}
