import { POSTGRES_URL } from "./databases"
import { TEST_EPOCH } from "./fakes"
import { startWorld, type World, type WorldOptions } from "./world"

/** For what PGlite cannot show, such as races and several nodes. */
export const describeOnPostgres = POSTGRES_URL ? describe : describe.skip

/**
 * One world for the tests of a file or a `describe`. Before each test its clock goes back to the
 * start and its mail is emptied. Rows stay, so each test makes its own organisation.
 */
export function sharedWorld(options: WorldOptions = {}) {
  let world: World
  beforeAll(async () => {
    world = await startWorld(options)
  })
  beforeEach(() => {
    world.clock.set(options.now ?? TEST_EPOCH)
    world.mail.sent.length = 0
    world.mail.failure = undefined
  })
  afterAll(() => world?.close())
  return new Proxy({} as World, { get: (_, key) => world[key as keyof World] })
}
