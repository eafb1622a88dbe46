import { Prisma } from "../../database/client"

export const SHIFT_BRIEF = Prisma.sql`
  s.id AS "shiftId", s.title, s.address, s.date, s.start, s."end", s."startsAt", s."endsAt"`
