import { FILE_TEXT } from "../../backend/src/tests/support/history"
import { ok } from "../../backend/src/tests/support/http"
import { startInbox } from "../../backend/src/tests/support/inbox"
import { afterTest, scratchFolder } from "../../backend/src/tests/support/scratch"
import { until } from "../../backend/src/tests/support/until"
import { command, serve } from "./support/program"
import { lookInto, seed, stores } from "./support/stores"

const newStore = stores()

/** Two processes that share only the database, the uploads folder and the secret. */
async function sharedSettings() {
  const inbox = await startInbox()
  afterTest(inbox.stop)
  const shared = { UPLOADS_DIR: scratchFolder(), SECRET: "s".repeat(32), SMTP_URL: inbox.url }
  const env = { ...(await newStore("PostgreSQL")), ...shared }
  const startBoth = (more = {}) =>
    Promise.all([1, 2].map(() => serve({ ...env, DATA_DIR: scratchFolder(), ...more })))
  return { inbox, env, startBoth }
}

test("started together on an empty database, they share codes, waits and attempts", async () => {
  const { inbox, startBoth } = await sharedSettings()
  const nodes = await startBoth()
  const [email, other] = ["ada@example.com", "bo@example.com"]

  const asked = await Promise.all(nodes.map((node) => node.api.post("/auth/code", { email })))
  expect(asked.map((reply) => reply.status).sort()).toEqual([200, 429])
  const refuser = nodes[asked.findIndex((reply) => reply.status === 429)]
  await ok(refuser.api.post("/auth/verify", { email, code: await inbox.nextCode(email) }))

  await ok(nodes[0].api.post("/auth/code", { email: other }))
  const code = await inbox.nextCode(other)
  const wrong = code === "000000" ? "000001" : "000000"
  for (let n = 0; n < 5; n++) {
    await nodes[n % 2].api.post("/auth/verify", { email: other, code: wrong })
  }
  const { body } = await nodes[1].api.post("/auth/verify", { email: other, code })
  expect(body.error.code).toBe("code_locked")
})

test("a request limit counts both nodes together", async () => {
  const { env, startBoth } = await sharedSettings()
  const ada = await seed(env, (world) => world.person())
  const nodes = await startBoth({ RATE_LIMIT_SCALE: "0.025" })
  let allowed = 0
  for (let n = 0; n < 60; n++) {
    if ((await ada.on(nodes[n % 2]).get("/me")).status === 200) allowed++
  }
  expect(allowed).toBe(30)
})

test("a reminder that is due is raised once and mailed once", async () => {
  const { inbox, env, startBoth } = await sharedSettings()
  const staff = await seed(
    env,
    async (world) => {
      const org = await world.org({ staff: 5 })
      const { offerId } = await org.offer({ places: 5 })
      for (const who of org.staff) await ok(who.post(`/offers/${offerId(who)}/accept`))
      await world.db.notification.deleteMany()
      return org.staff
    },
    4,
  )
  const reminded = async () => {
    const sql = `SELECT "userId" FROM "Notification" WHERE type = 'reminder'`
    return (await lookInto(env, (pool) => pool.query(sql))).rows.map((row) => row.userId).sort()
  }
  const first = await startBoth()
  await until(async () => (await reminded()).length >= staff.length)
  await Promise.all(first.map((node) => node.stop()))
  expect(await reminded()).toEqual(staff.map((who) => who.id).sort())

  const makeDue = `UPDATE "Notification" SET "emailDueAt" = '2000-01-01' WHERE "emailDueAt" IS NOT NULL`
  await lookInto(env, (pool) => pool.query(makeDue))
  const second = await startBoth()
  for (const who of staff) await inbox.next(who.email)
  await Promise.all(second.map((node) => node.stop()))
  expect(inbox.received).toHaveLength(staff.length)
  expect(await reminded()).toHaveLength(staff.length)
})

test("alerts, messages, files, role changes and sign-outs cross from one to the other", async () => {
  const { env, startBoth } = await sharedSettings()
  const { org, shift } = await seed(
    env,
    async (world) => {
      const made = await world.org({ staff: 8 })
      return { org: made, shift: await made.shift({ places: 3 }) }
    },
    0,
  )
  const [one, two] = await startBoth()
  const [ada] = org.staff
  const manager = org.manager.on(one)
  const [atOne, atTwo] = [await org.manager.socket(one.url), await ada.socket(two.url)]

  const offers = await ok(manager.post(`/shifts/${shift.id}/offers`))
  await atTwo.next("notification.new", ({ notification }) => notification.type === "offer")
  const answers = await Promise.all(
    org.staff.map((who, n) => {
      const offer = offers.items.find(({ userId }: any) => userId === who.id)
      return who.on(n % 2 ? one : two).post(`/offers/${offer.id}/accept`)
    }),
  )
  expect(answers.map((reply) => reply.status).sort()).toEqual([
    200, 200, 200, 409, 409, 409, 409, 409,
  ])

  const talk = { title: "Kitchen", memberIds: [ada.id] }
  const { id: conversationId } = await ok(manager.post(`/orgs/${org.id}/conversations`, talk))
  const form = new FormData()
  form.set("file", new Blob([FILE_TEXT]), "menu.txt")
  const attachment = await ok(manager.post("/uploads", form))
  atOne.send({ type: "message.send", clientId: "a", conversationId, attachment })
  const { message } = await atTwo.next("message.new")
  expect(await ok(ada.on(two).get(`/uploads/${message.attachment.path}`))).toBe(FILE_TEXT)

  expect((await ada.on(two).get(`/orgs/${org.id}/members`)).status).toBe(403)
  await ok(manager.patch(`/orgs/${org.id}/members/${ada.id}`, { role: "manager" }))
  await ok(ada.on(two).get(`/orgs/${org.id}/members`))
  await atTwo.next("data.changed", ({ topics }) => topics.includes("me"))

  await ok(ada.on(one).post("/auth/sign-out"))
  expect((await ada.on(two).get("/me")).status).toBe(401)
  expect(await atTwo.closed).toBe(4401)
})

test("a node with another secret is refused, since it would reject the others' codes", async () => {
  const { env } = await sharedSettings()
  const first = await serve(env)
  const odd = { ...env, DATA_DIR: scratchFolder(), SECRET: undefined }
  expect(await command(["serve"], odd)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another node .* different secret/),
  })
  await first.stop()
  await ok((await serve(odd)).api.get("/health"))
})
