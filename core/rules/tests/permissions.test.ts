import { readFileSync } from "node:fs"
import { join } from "node:path"

import { type Action, can, judge, PERMISSIONS } from "../permissions"

const ACTIONS = Object.keys(PERMISSIONS) as Action[]
const MEMBERSHIPS = (["staff", "manager"] as const).flatMap((role) =>
  [true, false].map((active) => ({ role, active })),
)

it.each(ACTIONS)("offers %s on screen exactly when the server allows it", (action) => {
  for (const membership of [undefined, ...MEMBERSHIPS]) {
    expect(can(membership, action)).toBe(judge(membership, action, true) === "allowed")
  }
})

it.each(ACTIONS)("gives a deactivated manager no more of %s than deactivated staff", (action) => {
  for (const isOwn of [true, false]) {
    expect(judge({ role: "manager", active: false }, action, isOwn)).toBe(
      judge({ role: "staff", active: false }, action, isOwn),
    )
  }
})

it("is the table that the manual prints", () => {
  const page = readFileSync(join(__dirname, "../../../docs/permissions.md"), "utf8")
  const printed = page
    .split("\n")
    .map((line) => line.split("|").map((cell) => cell.trim()))
    .filter((cells) => ["Yes", "Own", "No"].includes(cells[2]))
  const words = { any: "Yes", own: "Own", none: "No" }
  expect(printed.map((cells) => cells.slice(1, -1))).toEqual(
    Object.values(PERMISSIONS).map((row) => [
      row.label,
      ...[row.manager, row.staff, row.former].map((reach) => words[reach]),
    ]),
  )
})
