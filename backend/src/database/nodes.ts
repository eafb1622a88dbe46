import { createHash } from "node:crypto"

import type { ClientBase } from "pg"

import { OperatorError } from "../operatorError"

// A running server signs its connections with a short digest of its secret. That is how a restore
// sees that the database is in use, and how a node sees that it was given the wrong secret.

const PREFIX = "shift-timesheet "

export function nodeName(secret: string): string {
  return PREFIX + createHash("sha256").update(`node ${secret}`).digest("hex").slice(0, 8)
}

export async function runningNodes(client: Pick<ClientBase, "query">): Promise<string[]> {
  const { rows } = await client.query(
    `SELECT DISTINCT application_name AS name FROM pg_stat_activity
     WHERE datname = current_database() AND starts_with(application_name, $1)`,
    [PREFIX],
  )
  return rows.map((row) => row.name)
}

export async function refuseOddNode(client: ClientBase, ownName: string): Promise<void> {
  if ((await runningNodes(client)).every((name) => name === ownName)) return
  throw new OperatorError(
    "Another node on this database has a different secret, so each would reject the other's sign-in codes. Give them all the same SECRET.",
  )
}
