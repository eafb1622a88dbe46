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
