import { type ReactElement, useState } from "react"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { IconLine } from "@/components/Common/IconLine"
import { LinkedText } from "@/components/Common/LinkedText"

const MAX_SHOWN = 90

interface FoldedNotesProps {
  notes: string
}

/** Long notes start folded to a line or two, so that the replies under them stay on the screen. */
export function FoldedNotes({ notes }: FoldedNotesProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false)
  const isLong = notes.length > MAX_SHOWN || notes.split("\n").length > 2
  // The start is plain text, because a link that is cut short would lead to the wrong place.
  const start = `${[...notes.replace(/\s+/g, " ")].slice(0, MAX_SHOWN / 2).join("")}…`
  return (
    <YStack>
      <IconLine icon={StickyNote}>
        {isLong && !unfolded ? start : <LinkedText>{notes}</LinkedText>}
      </IconLine>
      {isLong && (
        <Button
          compact
          kind="link"
          label={unfolded ? "Hide notes" : "Show all notes"}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </YStack>
  )
}
