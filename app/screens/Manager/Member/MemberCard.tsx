import type { ReactElement } from "react"
import IdCard from "lucide-react-native/icons/id-card"
import Mail from "lucide-react-native/icons/mail"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import { XStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { MenuRow } from "@/components/Common/MenuRow"
import { ProfileCard } from "@/components/Team/ProfileCard"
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
  const { name, ownName, phone } = member
  const notes = [
    ownName && ownName !== name && `Goes by ${isolate(ownName)}`,
    hasNamesake(member) && "Shares a name with another member",
  ]
  const mayMessage = onMessage && member.active && !isMe
  return (
    <ProfileCard
      name={member.displayName}
      note={notes.filter(Boolean).join("\n")}
      membership={member}
    >
      {mayMessage && (
        <XStack flexWrap="wrap" gap="$sm" paddingVertical="$md">
          <Button
            compact
            kind="secondary"
            icon={MessageCircle}
            label="Message"
            onPress={onMessage}
          />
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
