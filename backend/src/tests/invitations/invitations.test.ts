import { MailError } from "../../gateways/mail.gateway"
import { newAddress, signInSteps, tablesHolding } from "../signIn/signInSteps"
import { DAY, HOUR, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld({ env: { MAIL_PER_MINUTE: "6000" } })

const sendMail = () => world.runJobs("alert-mail")
const invite = (org, ...people) => org.manager.post(`/orgs/${org.id}/invitations`, { people })
const list = (org, query = "") => ok(org.manager.get(`/orgs/${org.id}/invitations${query}`))
const accept = (person, { id }, body?) => person.post(`/invitations/${id}/accept`, body)
const member = (org, { id }) => ok(org.manager.get(`/orgs/${org.id}/members/${id}`))
const invitationsTo = (email) => world.mail.to(email).filter((m) => /^Join /.test(m.subject))

function preview(org, text: string | Buffer) {
  const form = new FormData()
  form.append("file", new Blob([text]), "team.csv")
  return org.manager.post(`/orgs/${org.id}/invitations/preview`, form)
}

it("takes a list to a member with their details and open offers, and invites nobody twice", async () => {
  const org = await world.org({ name: "Harbour <Events>" })
  const { shift } = await org.offer({ places: 3 })
  const email = newAddress()
  const text = `Name;Email;Phone;Role;Payroll ID
Ada Okafor;${email};020 7946 0000 ext. 12;waiter;P1
Again;${email.toUpperCase()};;;
In Team;${org.staff[0].email};;;
Same Id;${newAddress()};;;p1
No Address;;;;`
  const { rows } = await ok(preview(org, text))
  expect(rows.map(({ status }) => status).join()).toBe("ready,known,known,problem,problem")
  expect(rows[3].problem).toBe("Ada Okafor already has the payroll ID p1.")
  expect((await list(org)).total).toBe(0)

  expect(await ok(invite(org, ...rows))).toMatchObject({ mailed: 1, items: [{ state: "waiting" }] })
  expect(await ok(invite(org, ...rows))).toMatchObject({ mailed: 0, items: [{ email }] })
  expect((await ok(preview(org, text))).rows[0].problem).toBe("Already invited.")
  await sendMail()
  const [mail, ...others] = world.mail.to(email)
  expect([mail.subject, others]).toEqual(["Join Harbour <Events> on Shift Timesheet", []])
  expect(mail.text).toContain(`${world.url}/invitation?email=${encodeURIComponent(email)}`)
  expect(mail.html).not.toContain("<Events>")

  const { token, user } = await signInSteps(world, email).signIn()
  const ada = world.withToken(token)
  const me = await ok(ada.get("/me"))
  expect(me).toMatchObject({ memberships: [], invitations: [{ orgName: org.name }] })
  const joined = await ok(accept(ada, me.invitations[0]))
  expect(joined).toMatchObject({ orgId: org.id, role: "staff", jobRoles: [org.jobRoleId] })
  expect(await ok(accept(ada, me.invitations[0]))).toEqual(joined)
  expect(await member(org, user)).toMatchObject({
    name: "Ada Okafor",
    phone: "020 7946 0000 ext. 12",
    payrollId: "P1",
  })
  expect((await ok(ada.get("/offers"))).items).toMatchObject([{ shift: { id: shift.id } }])
  expect([(await ok(ada.get("/me"))).invitations, (await list(org)).total]).toEqual([[], 0])
})

it("tells a manager the same whether or not an address has an account", async () => {
  const elsewhere = (await world.org()).staff[0]
  const transcript = async (email: string) => {
    const org = await world.org({ staff: 0 })
    const replies = [await ok(preview(org, email)), await ok(invite(org, { email }))]
    const [own] = email === elsewhere.email ? (await ok(elsewhere.get("/me"))).invitations : []
    if (own) await ok(elsewhere.post(`/invitations/${own.id}/dismiss`))
    await sendMail()
    replies.push(await list(org))
    return JSON.stringify(replies).replaceAll(email, "").replaceAll(replies[1].items[0].id, "")
  }
  expect(await transcript(elsewhere.email)).toBe(await transcript(newAddress()))
  expect((await ok(elsewhere.get("/me"))).invitations).toEqual([])
})

it("lists refused mail first, resends once per request, and limits an address's mail", async () => {
  const org = await world.org({ staff: 0 })
  await ok(invite(org, { email: "a@example.com" }, { email: "b@example.com" }))
  await sendMail()
  const [bad] = (await ok(invite(org, { email: "z@example.com" }))).items
  world.mail.failure = new MailError("refused", "no such user")
  await sendMail()
  world.mail.failure = undefined
  const first = await list(org, "?limit=2")
  const second = await list(org, `?limit=2&cursor=${first.nextCursor}`)
  expect(first).toMatchObject({ total: 3, refused: 1, waiting: 0 })
  expect([...first.items, ...second.items].map(({ email, state }) => email[0] + state)).toEqual([
    "zrefused",
    "asent",
    "bsent",
  ])

  const resend = async (key: string) => {
    world.clock.advance(MINUTE)
    const path = `/orgs/${org.id}/invitations/${bad.id}/resend`
    const reply = await org.manager.post(path, undefined, { "Idempotency-Key": key })
    await sendMail()
    return reply.status
  }
  expect([await resend("a"), await resend("a"), await resend("b")]).toEqual([200, 200, 200])
  expect([await resend("c"), invitationsTo(bad.email).length]).toEqual([429, 2])
  await ok(org.manager.delete(`/orgs/${org.id}/invitations/${bad.id}`))
  expect((await invite(org, { email: bad.email })).body.error.code).toBe("too_many_invitations")
})

it("cannot be used once withdrawn or expired, and a resend renews it", async () => {
  const org = await world.org({ staff: 0 })
  const [ada, bo] = [await world.person(), await world.person()]
  const [adas, bos] = (await ok(invite(org, { email: ada.email }, { email: bo.email }))).items
  for (const _ of ["first", "repeat"]) {
    await ok(org.manager.delete(`/orgs/${org.id}/invitations/${adas.id}`))
  }
  await sendMail()
  expect(world.mail.to(ada.email)).toEqual([])
  expect((await accept(ada, adas)).body.error.code).toBe("invitation_withdrawn")

  world.clock.advance(14 * DAY)
  expect((await accept(bo, bos)).body.error.code).toBe("invitation_expired")
  expect((await ok(bo.get("/me"))).invitations).toEqual([])
  await world.runJobs("sweep invitations")
  expect((await list(org)).items).toMatchObject([{ email: bo.email, state: "expired" }])
  expect(await world.db.invitation.count({ where: { email: ada.email } })).toBe(0)
  await ok(org.manager.post(`/orgs/${org.id}/invitations/${bos.id}/resend`))
  await ok(accept(bo, bos))

  await ok(bo.post(`/orgs/${org.id}/leave`))
  expect((await accept(bo, bos)).body.error.code).toBe("invitation_used")
})

it("gives their job roles to an invited person who types the join code", async () => {
  const org = await world.org({ staff: 0 })
  const ada = await world.person()
  await ok(invite(org, { email: ada.email, jobRoles: [org.jobRoleId] }))
  expect((await ok(ada.post("/join", { joinCode: org.joinCode }))).jobRoles).toEqual([
    org.jobRoleId,
  ])
  expect((await list(org)).total).toBe(0)
})

it("refuses another organisation's job role, and a list of over 5 MB", async () => {
  const [org, rival] = [await world.org({ staff: 0 }), await world.org({ staff: 0 })]
  expect((await invite(org, { email: newAddress(), jobRoles: [rival.jobRoleId] })).status).toBe(404)
  expect((await preview(org, Buffer.alloc(5 * 1024 * 1024 + 1, "a"))).status).toBe(413)
})

it("leaves nothing of a deleted account's address", async () => {
  const [org, other] = [await world.org({ staff: 0 }), await world.org({ staff: 0 })]
  const ada = await world.person()
  await ok(accept(ada, (await ok(invite(org, { email: ada.email }))).items[0]))
  await ok(invite(other, { email: ada.email }))
  await ok(ada.delete("/me", { confirm: "DELETE" }))
  expect(await tablesHolding(world, ada.email)).toEqual([])
})

describe("an invitation in someone's place", () => {
  const inPlace = (org, { id }, email) =>
    org.manager.post(`/orgs/${org.id}/members/${id}/invitation`, { email })

  it("moves roles, payroll ID and future bookings in that organisation alone", async () => {
    const [org, other] = [await world.org({ staff: ["Ada Okafor"] }), await world.org({ staff: 0 })]
    const [old] = org.staff
    await ok(old.post("/join", { joinCode: other.joinCode }))
    const roles = { jobRoles: [other.jobRoleId] }
    await ok(other.manager.patch(`/orgs/${other.id}/members/${old.id}`, roles))
    const elsewhere = await other.book(old, { date: "2027-03-09" })
    const worked = await org.book(old, { date: "2027-03-01" })
    const coming = await org.book(old, { date: "2027-03-08", places: 2 })
    const fresh = await world.person({ name: "" })

    const mistyped = await ok(inPlace(org, old, newAddress()))
    const invitation = await ok(inPlace(org, old, fresh.email))
    expect((await ok(inPlace(org, old, fresh.email))).id).toBe(invitation.id)
    expect((await list(org)).items.map(({ id }) => id)).toEqual([invitation.id])
    await ok(org.manager.patch(`/orgs/${org.id}/members/${old.id}`, { payrollId: "P7" }))
    expect((await member(org, old)).active).toBe(true)
    world.clock.advance(12 * HOUR)
    await ok(accept(fresh, invitation))

    const place = { name: "Ada Okafor", jobRoles: [org.jobRoleId], payrollId: "P7" }
    expect(await member(org, fresh)).toMatchObject({ ...place, active: true })
    expect(await member(org, old)).toMatchObject({ payrollId: "P7", active: false })
    const shiftsOf = async (person) =>
      (await ok(person.get("/bookings?from=2027-03-01"))).items.map(({ shift }) => shift.id)
    expect(await shiftsOf(fresh)).toEqual([coming.shift.id])
    expect(await shiftsOf(old)).toEqual([worked.shift.id, elsewhere.shift.id])
    expect((await ok(fresh.get("/offers"))).items).toEqual([])
    await sendMail()
    expect(world.mail.to(old.email).map(({ subject }) => subject)).toContain(
      "Your place at Harbour Events has moved to another address",
    )
    expect(world.mail.to(mistyped.email)).toEqual([])
  })

  it("is refused for oneself, for the same address, and for a stranger", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const replies = [
      await inPlace(org, org.manager, newAddress()),
      await inPlace(org, ada, ada.email),
      await inPlace(org, await world.person(), newAddress()),
    ]
    expect(replies.map(({ status }) => status)).toEqual([409, 422, 404])
  })

  it("is withdrawn if the old member has left, and then passes on nothing", async () => {
    const org = await world.org()
    const fresh = await world.person()
    const invitation = await ok(inPlace(org, org.staff[0], fresh.email))
    await ok(org.staff[0].post(`/orgs/${org.id}/leave`))
    expect((await accept(fresh, invitation)).body.error.code).toBe("invitation_withdrawn")
  })
})

describeOnPostgres("at the same moment", () => {
  it("two managers who import one list invite each person once", async () => {
    const org = await world.org({ staff: 0 })
    const second = { ...org, manager: await org.hire({ role: "manager" }) }
    const people = Array.from({ length: 20 }, () => ({ email: newAddress() }))
    const replies = await Promise.all([org, second].map((by) => ok(invite(by, ...people))))
    expect(replies.map(({ mailed }) => mailed).sort()).toEqual([0, 20])
  })

  it("a join and a withdrawal never both succeed", async () => {
    const org = await world.org({ staff: 0 })
    for (let round = 0; round < 10; round++) {
      const ada = await world.person()
      const [invitation] = (await ok(invite(org, { email: ada.email }))).items
      const replies = await Promise.all([
        accept(ada, invitation),
        org.manager.delete(`/orgs/${org.id}/invitations/${invitation.id}`),
      ])
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
    }
  })
})

it("sends 5,000 in one request, and no more that day", async () => {
  const org = await world.org({ staff: 0 })
  const people = Array.from({ length: 5000 }, (_, n) => ({ email: `many-${n}@example.com` }))
  expect((await ok(invite(org, ...people))).mailed).toBe(5000)
  const { status, headers } = await invite(org, { email: newAddress() })
  expect([status, headers.get("retry-after")]).toEqual([429, "86400"])
  world.clock.advance(DAY)
  await ok(invite(org, { email: newAddress() }))
})
