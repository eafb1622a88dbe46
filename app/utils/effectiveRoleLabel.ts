import type { MemberStatus } from "@core/rules/permissions"

export function effectiveRoleLabel({
  role,
  active,
  left,
}: MemberStatus & { left?: boolean }): string {
  if (!active) return left ? "Left" : "Deactivated"
  return role === "manager" ? "Manager" : "Staff"
}
