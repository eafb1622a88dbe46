import type { Invitee } from "@core/contract/invitations"
import { isSampleAddress } from "@core/rules/emailAddress"
import { isolate } from "@core/rules/text"

import type { Tx } from "../../database/client"

export interface Objection {
  kind: "member" | "deactivated" | "invited" | "repeated" | "payrollId" | "noMail"
  message: string
}

/**
 * Gives a function that says why each person in turn should not be invited, or null. It looks only
 * at the organisation's own records, so it cannot reveal whether an address has an account.
 */
export async function screenInvitees(
  db: Tx,
  now: Date,
  orgId: string,
): Promise<(person: Invitee) => Objection | null> {
  const members = await db.membership.findMany({
    where: { orgId, leftAt: null },
    select: { active: true, displayName: true, payrollId: true, user: { select: { email: true } } },
  })
  const open = await db.invitation.findMany({
    where: { orgId, status: "open", expiresAt: { gt: now } },
    select: { email: true, name: true, payrollId: true },
  })

  const objections = new Map<string | null, Objection>()
  const payrollIdHolders = new Map<string | undefined, string>()
  for (const { email, name, payrollId } of open) {
    objections.set(email, { kind: "invited", message: "Already invited." })
    payrollIdHolders.set(payrollId?.toLowerCase(), name ?? email)
  }
  for (const { active, displayName, payrollId, user } of members) {
    objections.set(
      user.email,
      active
        ? { kind: "member", message: "Already in the team." }
        : { kind: "deactivated", message: "Deactivated. Reactivate them from Team instead." },
    )
    if (active) payrollIdHolders.set(payrollId?.toLowerCase(), displayName)
  }

  return ({ email, name, payrollId }) => {
    const objection = objections.get(email)
    if (objection) return objection
    if (isSampleAddress(email)) return { kind: "noMail", message: "No mail goes to that domain." }
    const holder = payrollId && payrollIdHolders.get(payrollId.toLowerCase())
    if (holder) {
      const message = `${isolate(holder)} already has the payroll ID ${payrollId}.`
      return { kind: "payrollId", message }
    }
    const message = `This address is higher in the list${name ? `, for ${isolate(name)}` : ""}.`
    objections.set(email, { kind: "repeated", message })
    if (payrollId) payrollIdHolders.set(payrollId.toLowerCase(), name ?? email)
    return null
  }
}
