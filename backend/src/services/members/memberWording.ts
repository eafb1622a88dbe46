import type { EffectiveRole } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

/** Where a change was made, and by which manager. The operator's changes have no `actorName`. */
export interface Source {
  orgName: string
  actorName?: string
}

function by({ actorName }: Source): string {
  return actorName ? ` by ${isolate(actorName)}` : ""
}

function roleInWords(role: EffectiveRole): string {
  return role === "manager" ? "a manager" : "a staff member"
}

function listed(names: string[]): string {
  return new Intl.ListFormat("en-GB").format(names)
}

export function roleChangeText(from: EffectiveRole, to: EffectiveRole, source: Source): string {
  const where = `at ${source.orgName}${by(source)}`
  if (to === "former") return `You have been deactivated ${where}`
  if (from === "former") return `You have been reactivated ${where}, as ${roleInWords(to)}`
  return `You have been made ${roleInWords(to)} ${where}`
}

export function jobRolesGivenText(names: string[], source: Source): string {
  return `You can now be offered ${listed(names)} shifts at ${source.orgName}. Added${by(source)}`
}

export function jobRolesTakenText(names: string[], source: Source): string {
  return `You will no longer be offered ${listed(names)} shifts at ${source.orgName}. Removed${by(source)}`
}

export function renamedText(name: string, source: Source): string {
  return `Your name at ${source.orgName} was changed to ${isolate(name)}${by(source)}`
}
