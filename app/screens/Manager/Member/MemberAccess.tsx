import { type ReactElement, useState } from "react"
import MailPlus from "lucide-react-native/icons/mail-plus"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import ShieldOff from "lucide-react-native/icons/shield-off"
import UserCheck from "lucide-react-native/icons/user-check"
import UserX from "lucide-react-native/icons/user-x"

import { AppText } from "@/components/Common/AppText"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import type { IconShape } from "@/components/Common/Icon"
import { MenuRow } from "@/components/Common/MenuRow"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { showToast } from "@/components/Common/Toasts"
import { LastManagerSheet } from "@/screens/Account/Organisations/LastManagerSheet"
import { InviteSheet } from "@/screens/Invitations/InviteSheet"
import { useIsLastManager } from "@/services/hooks/useIsLastManager"
import { useMe } from "@/services/hooks/useMe"
import type { Member } from "@core/contract/members"
import { type EffectiveRole, effectiveRoleOf, type Role } from "@core/rules/permissions"
import { counted, isolate } from "@core/rules/text"

import { useEditMember } from "./useEditMember"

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

const MANAGER_RIGHTS = "send offers, approve hours, see everyone's pay and change the team"

const CHANGES: Change[] = [
  {
    from: ["staff"],
    label: "Make manager",
    icon: ShieldCheck,
    body: { role: "manager" },
    question: (who) => `Make ${who} a manager?`,
    effect: (they) => `${they} will be able to ${MANAGER_RIGHTS}.`,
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
    effect: (they) => `${they} get their job roles back. Bookings that were freed do not return.`,
    done: "is active again",
  },
]

const RETURN_AS: { value: Role; label: string }[] = [
  { value: "staff", label: "Staff" },
  { value: "manager", label: "Manager" },
]

interface MemberAccessProps {
  member: Member
  comingShifts: number
  onOpenTeam: () => void
}

/** Promotes, demotes, deactivates and reactivates, each after saying what will follow. */
export function MemberAccess({
  member,
  comingShifts,
  onOpenTeam,
}: MemberAccessProps): ReactElement {
  const isMe = useMe().user.id === member.userId
  const isLastManager = useIsLastManager() && isMe
  const { save, busy, error, reset } = useEditMember(member)
  const [asked, setAsked] = useState<Change>()
  const [inviting, setInviting] = useState(false)
  const [returnAs, setReturnAs] = useState<Role>("staff")
  const name = isolate(member.displayName)
  const wasManager = !member.active && member.role === "manager"
  // Another manager got there first, so the question no longer fits.
  if (asked && !asked.from.includes(effectiveRoleOf(member))) setAsked(undefined)

  function ask(change: Change): void {
    reset()
    setReturnAs("staff")
    setAsked(change)
  }

  function close(): void {
    setAsked(undefined)
  }

  async function confirm({ body, done }: Change): Promise<void> {
    // A reactivation names the role, so that a manager's rights never come back unasked.
    if (!(await save(body.active ? { ...body, role: returnAs } : body))) return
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
            onPress={() => ask(change)}
          />
        ))}
        {member.active && !isMe && (
          <MenuRow
            icon={MailPlus}
            label="Invite a new address"
            value="In their place, if they have lost their inbox"
            onPress={() => setInviting(true)}
          />
        )}
      </RowGroup>
      {inviting && <InviteSheet inPlaceOf={member} onClose={() => setInviting(false)} />}
      {asked && isLastManager && <LastManagerSheet onOpenTeam={onOpenTeam} onClose={close} />}
      {asked && !isLastManager && (
        <ConfirmSheet
          open
          danger={asked.danger}
          title={asked.question(isMe ? "yourself" : name)}
          message={asked.effect(isMe ? "You" : "They")}
          confirmLabel={wasManager ? `${asked.label} as ${returnAs}` : asked.label}
          busy={busy}
          error={error}
          onConfirm={() => void confirm(asked)}
          onClose={close}
        >
          {asked.body.active === false && comingShifts > 0 && (
            <AppText bold>
              {isMe ? "You" : "They"} are booked on {counted(comingShifts, "shift")}.
            </AppText>
          )}
          {wasManager && (
            <>
              <AppText size="large">
                They were a manager. As one, they could again {MANAGER_RIGHTS}.
              </AppText>
              <ChoiceChips
                label="Bring them back as"
                options={RETURN_AS}
                value={returnAs}
                onChange={setReturnAs}
              />
            </>
          )}
        </ConfirmSheet>
      )}
    </Section>
  )
}
