import type { Membership } from "@core/contract/members"

/** Why an active member cannot be offered new shifts, or null when they can. */
export function noJobRoleText({ orgName, jobRoles, hasJobRoleInUse }: Membership): string | null {
  if (jobRoles.length === 0) {
    return `You have no job role yet. Offers start once a manager at ${orgName} gives you one.`
  }
  if (hasJobRoleInUse) return null
  const roles = jobRoles.length === 1 ? "job role" : "job roles"
  return `${orgName} no longer uses your ${roles}. Offers start again once a manager gives you another.`
}
