export type Role = "staff" | "manager"

/** Where a person stands in one organisation. `former` is deactivated, or left. */
export type EffectiveRole = Role | "former"

/** `own` reaches only a person's own records, and conversations that they are in. */
export type Reach = "any" | "own" | "none"

export interface Permission extends Record<EffectiveRole, Reach> {
  label: string
}

const managersOnly = { manager: "any", staff: "none", former: "none" } as const
const anyActiveMember = { manager: "any", staff: "any", former: "none" } as const
const ownWhileActive = { manager: "own", staff: "own", former: "none" } as const

/** The one table that the server enforces and the screens consult. */
export const PERMISSIONS = {
  "org.view": {
    label: "Open the organisation and list their own work in it",
    manager: "any",
    staff: "any",
    former: "any",
  },
  "org.leave": { label: "Leave the organisation", ...anyActiveMember },
  "org.manage": { label: "See and change its settings and join code", ...managersOnly },
  "team.manage": { label: "See the team, give job roles, promote and deactivate", ...managersOnly },
  "shift.view": { label: "See a shift", manager: "any", staff: "own", former: "own" },
  "shift.manage": { label: "Create, offer, confirm, edit and cancel shifts", ...managersOnly },
  "offer.answer": { label: "Accept or decline an offer", ...ownWhileActive },
  "availability.set": { label: "Set their availability", ...anyActiveMember },
  "hours.record": {
    label: "See a booking, check in, submit and recall hours",
    manager: "own",
    staff: "own",
    former: "own",
  },
  "hours.view": { label: "See submitted hours", manager: "any", staff: "own", former: "own" },
  "hours.review": { label: "Approve or return hours", ...managersOnly },
  "payroll.manage": { label: "Use the web app's rates and reports", ...managersOnly },
  "chat.list": { label: "List their conversations, and message the managers", ...anyActiveMember },
  "chat.use": { label: "Read and write in a conversation", ...ownWhileActive },
  "chat.create": { label: "Create a conversation and choose its members", ...managersOnly },
  "chat.manage": {
    label: "Change a conversation's members",
    manager: "own",
    staff: "none",
    former: "none",
  },
  "chat.moderate": {
    label: "Deal with reported messages, and take over a conversation that has no manager",
    ...managersOnly,
  },
} as const satisfies Record<string, Permission>

export type Action = keyof typeof PERMISSIONS

export interface MemberStatus {
  role: Role
  active: boolean
}

export function effectiveRoleOf({ role, active }: MemberStatus): EffectiveRole {
  return active ? role : "former"
}

/** Whether a screen should offer the action at all. */
export function can(membership: MemberStatus | undefined, action: Action): boolean {
  return membership !== undefined && PERMISSIONS[action][effectiveRoleOf(membership)] !== "none"
}

/** `hidden` must look the same as a record that does not exist. */
export type Verdict = "allowed" | "forbidden" | "hidden"

export function judge(
  membership: MemberStatus | undefined,
  action: Action,
  isOwn: boolean,
): Verdict {
  if (!membership) return "hidden"
  const reach: Reach = PERMISSIONS[action][effectiveRoleOf(membership)]
  if (reach === "none") return "forbidden"
  return reach === "any" || isOwn ? "allowed" : "hidden"
}

/** Whether a membership has staff tabs: all staff, and managers with a job role or work to settle. */
export function hasOwnWork(
  membership: MemberStatus & { jobRoles: readonly string[]; unsettled?: boolean },
): boolean {
  const { jobRoles, unsettled = false } = membership
  return effectiveRoleOf(membership) !== "manager" || jobRoles.length > 0 || unsettled
}
