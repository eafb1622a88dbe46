import { PrismaPg } from "@prisma/adapter-pg"
import type { Pool } from "pg"

import { Prisma, PrismaClient } from "../generated/prisma/client"

export { Prisma }

export type Db = PrismaClient
/** Inside a transaction use only this client: the embedded database has one connection. */
export type Tx = Prisma.TransactionClient

export function createClient(pool: Pool): Db {
  return new PrismaClient({
    adapter: new PrismaPg(pool),
    // The fuller formats quote a failed call's arguments, which would put them in the log.
    errorFormat: "minimal",
    // A burst of writes queues for a connection and then for a row lock. The pool's own limits
    // are shorter, and are what turns an outage into a quick refusal.
    transactionOptions: { maxWait: 60_000, timeout: 60_000 },
  })
}
