model Organisation {
  id        String   @id @default(uuid(7)) @db.Uuid
  name      String
  joinCode  String   @unique
  timezone  String
  currency  String
  /// Holds sample data for an app store's reviewer. Nobody can join it by code.
  isSample Boolean @default(false)
  createdAt DateTime @db.Timestamptz(3)

  memberships   Membership[]
  jobRoles      JobRole[]
  notifications Notification[]
  shifts        Shift[]
  conversations Conversation[]
}

model JobRole {
  id             String  @id @default(uuid(7)) @db.Uuid
  orgId          String  @db.Uuid
  name           String
  defaultPayRate Int
  chargeRate     Int?
  archived       Boolean @default(false)

  org    Organisation @relation(fields: [orgId], references: [id])
  shifts Shift[]

  @@index([orgId])
}
