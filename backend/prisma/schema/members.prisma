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
  /// The person's name without case or accents, so that the team is sorted and searched by index.
  nameKey  String    @default("")
  joinedAt DateTime  @db.Timestamptz(3)
  /// Set when they left by choice. Inactive without it means deactivated, which bars rejoining.
  leftAt   DateTime? @db.Timestamptz(3)

  org  Organisation @relation(fields: [orgId], references: [id])
  user User         @relation(fields: [userId], references: [id])

  @@id([orgId, userId])
  @@index([userId])
  @@index([orgId, nameKey, userId])
  @@index([orgId, role, active])
}
