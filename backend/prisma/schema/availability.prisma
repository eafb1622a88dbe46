model Availability {
  userId    String  @db.Uuid
  orgId     String  @db.Uuid
  weekday   Int
  available Boolean

  user User @relation(fields: [userId], references: [id])

  @@id([userId, orgId, weekday])
}

model AvailabilityException {
  userId    String  @db.Uuid
  date      String
  available Boolean

  user User @relation(fields: [userId], references: [id])

  @@id([userId, date])
}
