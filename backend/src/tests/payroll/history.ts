import type { Db } from "../../database/client"

interface History {
  firstDate: string
  days: number
  shiftsPerDay: number
  places: number
  status?: "submitted" | "approved"
}

/** Adds `days × shiftsPerDay × places` timesheets straight to the tables, in UTC. */
export async function addHistory(
  db: Db,
  org: { id: string; jobRoleId: string; manager: { id: string } },
  { firstDate, days, shiftsPerDay, places, status = "approved" }: History,
) {
  const people = await db.$queryRaw<{ id: string }[]>`
    INSERT INTO "User" (id, email, name, "createdAt")
    SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', 'Sample Person ' || n, now()
    FROM generate_series(1, ${shiftsPerDay * places}::int) n RETURNING id`
  const ids = people.map(({ id }) => id)
  for (let first = 0; first < days; first += 10) {
    await db.$executeRaw`
      WITH plan AS MATERIALIZED (
        SELECT gen_random_uuid() AS id, n, ${firstDate}::date + d AS day,
          (${firstDate}::date + d + time '09:00') AT TIME ZONE 'UTC' AS at
        FROM generate_series(${first}::int, ${Math.min(days, first + 10) - 1}::int) d,
          generate_series(0, ${shiftsPerDay - 1}::int) n),
      shifts AS (
        INSERT INTO "Shift" (id, "orgId", title, address, date, start, "end", timezone, "startsAt",
          "endsAt", "jobRoleId", places, "payRate", "chargeRate", mode, status, "createdBy", "createdAt")
        SELECT id, ${org.id}::uuid, 'Sample shift ' || n, '1 Quay Street', day::text, '09:00', '17:00',
          'UTC', at, at + interval '8 hours', ${org.jobRoleId}::uuid, ${places}::int, 1250, 2000,
          'first', 'completed', ${org.manager.id}::uuid, at FROM plan),
      bookings AS (
        INSERT INTO "Booking" (id, "orgId", "shiftId", "userId", "startsAt", "endsAt", "hoursIn",
          "payRate", "createdAt")
        SELECT gen_random_uuid(), ${org.id}::uuid, id, (${ids}::uuid[])[n * ${places}::int + place],
          at, at + interval '8 hours', true, 1250, at
        FROM plan, generate_series(1, ${places}::int) place RETURNING *),
      offers AS (
        INSERT INTO "Offer" (id, "orgId", "shiftId", "userId", status, "sentAt")
        SELECT gen_random_uuid(), "orgId", "shiftId", "userId", 'accepted', "createdAt" FROM bookings)
      INSERT INTO "Timesheet" (id, "orgId", "bookingId", "userId", start, "end", "breakMin",
        "paidMinutes", "payRate", status, "reviewedBy", "reviewedAt")
      SELECT gen_random_uuid(), "orgId", id, "userId", "startsAt", "endsAt", 30, 450, 1250,
        ${status}::"TimesheetStatus", ${status === "approved" ? org.manager.id : null}::uuid,
        CASE WHEN ${status === "approved"} THEN "endsAt" END FROM bookings`
  }
}
