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

// History's lines. `{person}` stands for the member, and the actor's name is shown beside each.

export function roleChangeLine(from: EffectiveRole, to: EffectiveRole): string {
  if (to === "former") return "Deactivated {person}"
  if (from === "former") return `Reactivated {person} as ${roleInWords(to)}`
  return `Changed {person} from ${from} to ${to}`
}

function jobRolesInWords(names: string[]): string {
  return `the job role${names.length === 1 ? "" : "s"} ${listed(names)}`
}

export function jobRolesGivenLine(names: string[]): string {
  return `Gave {person} ${jobRolesInWords(names)}`
}

export function jobRolesTakenLine(names: string[]): string {
  return `Took {person} out of ${jobRolesInWords(names)}`
}

export function detailChangeLine(
  detail: "name" | "payroll ID",
  from: string | null,
  to: string | null,
): string {
  if (!from) return `Set {person}'s ${detail} to ${isolate(to ?? "")}`
  if (!to) return `Removed {person}'s ${detail}, ${isolate(from)}`
  return `Changed {person}'s ${detail} from ${isolate(from)} to ${isolate(to)}`
}

export function admissionLine(verb: string, jobRoles: string[], payrollId: string | null): string {
  const gained = [
    jobRoles.length > 0 ? jobRolesInWords(jobRoles) : [],
    payrollId ? `the payroll ID ${isolate(payrollId)}` : [],
  ].flat()
  return gained.length > 0 ? `${verb}, with ${listed(gained)}` : verb
}
