import type { Belonging } from "@core/rules/permissions"

export function standingLabel({ role, active, left }: Belonging & { left?: boolean }): string {
  if (!active) return left ? "Left" : "Deactivated"
  return role === "manager" ? "Manager" : "Staff"
}
