import type { ReactElement } from "react"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import UserMinus from "lucide-react-native/icons/user-minus"
import UserPlus from "lucide-react-native/icons/user-plus"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { CheckMark } from "@/components/Common/CheckMark"
import { IconButton } from "@/components/Common/IconButton"
import { Initials } from "@/components/Common/Initials"
import { Pill } from "@/components/Common/Pill"
import { Tappable } from "@/components/Common/Tappable"
import { OUTCOME_PILLS } from "@/components/Shifts/statuses"
import type { TrackedOffer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"

import { remarksOn } from "./remarks"

/** With less room than this for the name, the buttons drop to a line of their own. */
const PERSON = {
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 200,
  flexDirection: "row",
  alignItems: "center",
  gap: "$md",
} as const

interface RecipientRowProps {
  offer: TrackedOffer
  shift: Shift
  /** Given for someone who can be picked for the team. */
  tick?: { checked: boolean; disabled: boolean; onChange: () => void }
  onCall?: () => void
  onMessage?: () => void
  onBook?: () => void
  onTakeOff?: () => void
}

export function RecipientRow({
  offer,
  shift,
  tick,
  onCall,
  onMessage,
  onBook,
  onTakeOff,
}: RecipientRowProps): ReactElement {
  const { name } = offer
  const { notes, warnings } = remarksOn(offer, shift)
  const details = (
    <YStack flex={1} gap="$xs">
      <AppText bold size="large">
        {name}
      </AppText>
      <Pill {...OUTCOME_PILLS[offer.outcome]} />
      {warnings.map((warning) => (
        <AppText key={warning} bold tone="danger">
          {warning}
        </AppText>
      ))}
      {notes.length > 0 && <AppText tone="quiet">{notes.join(" · ")}</AppText>}
    </YStack>
  )
  return (
    <XStack
      testID={`recipient-${offer.userId}`}
      flexWrap="wrap"
      alignItems="center"
      justifyContent="flex-end"
      paddingVertical="$sm"
      borderBottomWidth={1}
      borderColor="$divider"
    >
      {tick ? (
        <Tappable
          {...PERSON}
          role="checkbox"
          aria-checked={tick.checked}
          disabled={tick.disabled}
          dimmed={tick.disabled}
          onPress={tick.onChange}
        >
          <CheckMark checked={tick.checked} />
          {details}
        </Tappable>
      ) : (
        <XStack {...PERSON}>
          <Initials name={name} />
          {details}
        </XStack>
      )}
      <XStack>
        {onCall && <IconButton icon={Phone} label={`Call ${name}`} onPress={onCall} />}
        {onMessage && (
          <IconButton icon={MessageCircle} label={`Message ${name}`} onPress={onMessage} />
        )}
        {onBook && <IconButton icon={UserPlus} label={`Book ${name}`} onPress={onBook} />}
        {onTakeOff && (
          <IconButton
            icon={UserMinus}
            label={`Take ${name} off this shift`}
            colour="danger"
            onPress={onTakeOff}
          />
        )}
      </XStack>
    </XStack>
  )
}
