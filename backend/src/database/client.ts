import { PrismaPg } from "@prisma/adapter-pg"
import type { Pool } from "pg"

import { Prisma, PrismaClient } from "../generated/prisma/client"

export { Prisma }

export type Db = PrismaClient
/** Inside a transaction use only this client: the embedded database has one connection. */
export type Tx = Prisma.TransactionClient

const pools = new WeakMap<Db, Pool>()

export function createClient(pool: Pool): Db {
  const db = new PrismaClient({
    adapter: new PrismaPg(pool),
    // The fuller formats quote a failed call's arguments, which would put them in the log.
    errorFormat: "minimal",
    // A burst of writes queues for a connection and then for a row lock. The pool's own limits
    // are shorter, and are what turns an outage into a quick refusal.
    transactionOptions: { maxWait: 60_000, timeout: 60_000 },
  })
  pools.set(db, pool)
  return db
}

/**
 * Runs one statement on the client's own pool, outside any transaction. Prisma compiles even a raw
 * query afresh each time, which was a fifth of the cost of a sign-in. Values come back as pg gives them.
 */
export async function queryDirectly<Row>(db: Db, { text, values }: Prisma.Sql): Promise<Row[]> {
  const pool = pools.get(db)
  if (!pool) throw new Error("queryDirectly needs a client from createClient")
  return (await pool.query({ text, values })).rows as Row[]
}
