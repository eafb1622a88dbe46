generator client {
  provider            = "prisma-client"
  output              = "../../src/generated/prisma"
  engineType          = "client"
  moduleFormat        = "cjs"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
  // Never dialled: the server hands Prisma a driver adapter. The CLI only needs it to resolve.
  url      = "postgresql://localhost/unused"
}

/// Request counts that the nodes share. The columns and their order are rate-limiter-flexible's.
model RateWindow {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}
