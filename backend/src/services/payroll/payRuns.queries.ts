import { Prisma, type Tx } from "../../database/client"
import type { PayRun } from "../../generated/prisma/client"
import { nextRows, type PageRequest } from "../shared/paging"
import { managerName } from "../timesheets/personNames.queries"
import type { PersonLine } from "./csvFiles"
import { PERSON_SUMS } from "./hoursFile.queries"

function lockKey(orgId: string): Prisma.Sql {
  return Prisma.sql`hashtextextended(${`pay runs of ${orgId}`}, 0)`
}

/** Closing and reopening hold this alone, so each approval or correction falls before or after. */
export async function lockPayRuns(tx: Tx, orgId: string): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(${lockKey(orgId)})`
}

/** Keeps pay runs from closing or reopening until the transaction ends. Take it after any shift's lock. */
export async function holdPayRuns(tx: Tx, orgId: string): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock_shared(${lockKey(orgId)})`
}

export type NamedPayRun = PayRun & { closedByName: string | null }

function selectPayRuns(db: Tx, clauses: Prisma.Sql): Promise<NamedPayRun[]> {
  return db.$queryRaw`
    SELECT p.*, ${managerName('p."orgId"', 'p."closedBy"')} AS "closedByName"
    FROM "PayRun" p ${clauses}`
}

export async function findPayRun(db: Tx, id: string): Promise<NamedPayRun | undefined> {
  return (await selectPayRuns(db, Prisma.sql`WHERE id = ${id}::uuid`))[0]
}

export function selectPayRunPage(db: Tx, orgId: string, page: PageRequest): Promise<NamedPayRun[]> {
  return selectPayRuns(
    db,
    Prisma.sql`WHERE "orgId" = ${orgId}::uuid AND "reopenedAt" IS NULL
      ${nextRows(page, { number: "number" }, "DESC")}`,
  )
}

/** Ordered by code point, which no change of the database's locale can alter. */
export function selectPeopleOfRun(db: Tx, payRunId: string): Promise<PersonLine[]> {
  return db.$queryRaw`
    SELECT "userId", min(name) AS name, min(email) AS email, min("payrollId") AS "payrollId",
      ${PERSON_SUMS}
    FROM "PayRunRow" h WHERE "payRunId" = ${payRunId}::uuid
    GROUP BY "userId" ORDER BY lower(min(name) COLLATE "C"), "userId"`
}
