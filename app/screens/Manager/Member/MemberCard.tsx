import { type ReactElement, useState } from "react"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import IdCard from "lucide-react-native/icons/id-card"
import Mail from "lucide-react-native/icons/mail"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import { XStack, YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { MenuRow } from "@/components/Common/MenuRow"
import { ProfileCard } from "@/components/Team/ProfileCard"
import { BookOnShiftSheet } from "@/screens/Manager/BookSomeone/BookOnShiftSheet"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMe } from "@/services/hooks/useMe"
import type { Member } from "@core/contract/members"
import { isolate } from "@core/rules/text"

import { hasNamesake } from "../Team/memberLines"

interface MemberCardProps {
  member: Member
  onEdit: () => void
  onMessage?: (() => void) | undefined
}

export function MemberCard({ member, onEdit, onMessage }: MemberCardProps): ReactElement {
  const { call, email } = useHandOff()
  const isMe = useMe().user.id === member.userId
  const [booking, setBooking] = useState(false)
  const { name, ownName, phone } = member
  const notes = [
    ownName && ownName !== name && `Goes by ${isolate(ownName)}`,
    hasNamesake(member) && "Shares a name with another member",
  ]
  return (
    <ProfileCard
      name={member.displayName}
      note={notes.filter(Boolean).join("\n")}
      membership={member}
    >
      {member.active && (
        <XStack flexWrap="wrap" gap="$sm" paddingVertical="$md">
          <YStack flexGrow={1}>
            <Button
              icon={CalendarPlus}
              label="Book"
              accessibilityLabel="Book on a shift"
              onPress={() => setBooking(true)}
            />
          </YStack>
          {onMessage && !isMe && (
            <YStack flexGrow={1}>
              <Button kind="secondary" icon={MessageCircle} label="Message" onPress={onMessage} />
            </YStack>
          )}
          {booking && (
            <BookOnShiftSheet
              userId={member.userId}
              name={isolate(member.displayName)}
              onClose={() => setBooking(false)}
            />
          )}
        </XStack>
      )}
      <MenuRow
        icon={Phone}
        label="Phone"
        value={phone ?? "Not given"}
        onPress={phone ? () => call(phone) : undefined}
      />
      <MenuRow icon={Mail} label="Email" value={member.email} onPress={() => email(member.email)} />
      <MenuRow
        icon={IdCard}
        label="Payroll ID"
        value={member.payrollId ?? "Not set"}
        onPress={onEdit}
      />
    </ProfileCard>
  )
}
