import { type ReactElement, useState } from "react"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import ShieldOff from "lucide-react-native/icons/shield-off"
import UserCheck from "lucide-react-native/icons/user-check"
import UserX from "lucide-react-native/icons/user-x"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import type { IconShape } from "@/components/Common/Icon"
import { MenuRow } from "@/components/Common/MenuRow"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { showToast } from "@/components/Common/Toasts"
import { useEditMemberMutation } from "@/services/api/membersApi"
import { useMe } from "@/services/hooks/useMe"
import type { Member } from "@core/contract/members"
import { type EffectiveRole, effectiveRoleOf } from "@core/rules/permissions"
import { shownName } from "@core/rules/text"

interface Change {
  from: EffectiveRole[]
  label: string
  icon: IconShape
  body: Partial<Pick<Member, "role" | "active">>
  danger?: boolean
  question: (who: string) => string
  effect: (they: "They" | "You") => string
  done: string
}

const CHANGES: Change[] = [
  {
    from: ["staff"],
    label: "Make manager",
    icon: ShieldCheck,
    body: { role: "manager" },
    question: (who) => `Make ${who} a manager?`,
    effect: (they) =>
      `${they} will be able to send offers, approve hours, see everyone's pay and change the team.`,
    done: "is now a manager",
  },
  {
    from: ["manager"],
    label: "Make staff",
    icon: ShieldOff,
    body: { role: "staff" },
    question: (who) => `Make ${who} staff?`,
    effect: (they) =>
      `${they} will lose the manager tabs and the web app. Only another manager can undo this.`,
    done: "is now staff",
  },
  {
    from: ["staff", "manager"],
    label: "Deactivate",
    icon: UserX,
    body: { active: false },
    danger: true,
    question: (who) => `Deactivate ${who}?`,
    effect: (they) =>
      `Future bookings are freed, offers withdrawn and conversations closed. ${they} can still submit hours already worked, but cannot rejoin by code.`,
    done: "is deactivated",
  },
  {
    from: ["former"],
    label: "Reactivate",
    icon: UserCheck,
    body: { active: true },
    question: (who) => `Reactivate ${who}?`,
    effect: (they) =>
      `${they} get the same role and job roles back. Bookings that were freed do not return.`,
    done: "is active again",
  },
]

interface MemberAccessProps {
  member: Member
}

/** Promotes, demotes, deactivates and reactivates, each after saying what will follow. */
export function MemberAccess({ member }: MemberAccessProps): ReactElement {
  const isMe = useMe().user.id === member.userId
  const [edit, editing] = useEditMemberMutation()
  const [asked, setAsked] = useState<Change>()
  const name = shownName(member.name)

  function close(): void {
    setAsked(undefined)
    editing.reset()
  }

  async function confirm({ body, done }: Change): Promise<void> {
    if ((await edit({ params: { id: member.orgId, userId: member.userId }, body })).error) return
    close()
    if (!isMe) showToast(`${name} ${done}`)
  }

  return (
    <Section title="Access">
      <RowGroup>
        {CHANGES.filter(({ from }) => from.includes(effectiveRoleOf(member))).map((change) => (
          <MenuRow
            key={change.label}
            icon={change.icon}
            label={change.label}
            danger={change.danger}
            onPress={() => setAsked(change)}
          />
        ))}
      </RowGroup>
      {asked && (
        <ConfirmSheet
          open
          danger={asked.danger}
          title={asked.question(isMe ? "yourself" : name)}
          message={asked.effect(isMe ? "You" : "They")}
          confirmLabel={asked.label}
          busy={editing.isLoading}
          error={editing.error}
          onConfirm={() => void confirm(asked)}
          onClose={close}
        />
      )}
    </Section>
  )
}
