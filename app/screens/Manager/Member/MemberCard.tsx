import type { ReactElement } from "react"
import IdCard from "lucide-react-native/icons/id-card"
import Mail from "lucide-react-native/icons/mail"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"

import { MenuRow } from "@/components/Common/MenuRow"
import { Notice } from "@/components/Common/Notice"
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
  return (
    <>
      <ProfileCard
        name={member.displayName}
        note={ownName && ownName !== name ? `Goes by ${isolate(ownName)}` : undefined}
        membership={member}
      >
        <MenuRow
          icon={Phone}
          label="Phone"
          value={phone ?? "Not given"}
          onPress={phone ? () => call(phone) : undefined}
        />
        {onMessage && member.active && !isMe && (
          <MenuRow icon={MessageCircle} label="Message" onPress={onMessage} />
        )}
        <MenuRow
          icon={Mail}
          label="Email"
          value={member.email}
          onPress={() => email(member.email)}
        />
        <MenuRow
          icon={IdCard}
          label="Payroll ID"
          value={member.payrollId ?? "Not set"}
          onPress={onEdit}
        />
      </ProfileCard>
      {hasNamesake(member) && (
        <Notice
          message="Someone else here has, or had, this name, so lists add a number. A middle name or initial would tell them apart better."
          action={{ label: "Edit the name", onPress: onEdit }}
        />
      )}
    </>
  )
}
