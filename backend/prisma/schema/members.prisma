enum Role {
  staff
  manager
}

model Membership {
  orgId    String    @db.Uuid
  userId   String    @db.Uuid
  role     Role
  jobRoles String[]  @default([]) @db.Uuid
  active   Boolean   @default(true)
  /// The organisation's own name for the person, which payroll files use. Only a manager changes it.
  name String @default("")
  /// `name`, with a number when another member has the same one. Lists and alerts use this.
  displayName String @default("")
  /// `name` without case or accents, so that the team is sorted and searched by index.
  nameKey  String    @default("")
  payrollId String?
  joinedAt DateTime  @db.Timestamptz(3)
  /// Set when they left by choice. Inactive without it means deactivated, which bars rejoining.
  leftAt   DateTime? @db.Timestamptz(3)
  /// A deactivated person has removed the organisation from their own app.
  hidden Boolean @default(false)

  org  Organisation @relation(fields: [orgId], references: [id])
  user User         @relation(fields: [userId], references: [id])

  @@id([orgId, userId])
  @@index([userId])
  @@index([orgId, nameKey, userId])
  @@index([orgId, role, active])
}
