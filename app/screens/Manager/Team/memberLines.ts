import type { StatusPill } from "@/components/Shifts/statuses"
import type { Member } from "@core/contract/members"
import type { JobRole } from "@core/contract/orgs"
import { counted, shownName } from "@core/rules/text"

// How the app's Team screen and the web app's Team page describe a member.

export function hasNamesake({ name, displayName }: Member): boolean {
  return displayName !== shownName(name)
}

export function jobRolesOf({ jobRoles }: Member, roles: JobRole[]): string {
  if (jobRoles.length === 0) return "No job role"
  const names = roles
    .filter(({ id }) => jobRoles.includes(id))
    .map(({ name, archived }) => (archived ? `${name} (archived)` : name))
  return names.join(", ") || counted(jobRoles.length, "job role")
}

export function memberPill({ active, role, jobRoles }: Member): StatusPill | null {
  if (!active) return { tone: "grey", label: "Deactivated" }
  if (role === "manager") return { tone: "blue", label: "Manager" }
  return jobRoles.length === 0 ? { tone: "yellow", label: "New" } : null
}
