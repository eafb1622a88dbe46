import { signInSteps, newAddress, otherThan, tablesHolding } from "../signIn/signInSteps"
import type { Person } from "../support/builders"
import { MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

async function proofFor(person: Person) {
  await ok(person.post("/me/email/old-code"))
  const code = world.mail.codeFor(person.email)
  return (await ok(person.post("/me/email/proof", { code }))).proof
}

async function readyToChange(person: Person, email = newAddress()) {
  const proof = await proofFor(person)
  const sent = await ok(person.post("/me/email/new-code", { email, proof }))
  return { sent, change: { email, proof, code: world.mail.codeFor(email) } }
}

it("moves the account after a code to each address, and tells the old one", async () => {
  const { staff, id } = await world.org()
  const [ada] = staff
  const { change } = await readyToChange(ada)
  const me = await ok(ada.put("/me/email", change))
  expect(me).toMatchObject({
    user: { id: ada.id, email: change.email },
    memberships: [{ orgId: id }],
  })
  expect(world.mail.to(ada.email).at(-1)?.subject).toContain("address was changed")
  expect(await tablesHolding(world, ada.email)).toEqual([])
  expect((await signInSteps(world, change.email).signIn()).user.id).toBe(ada.id)
  expect((await signInSteps(world, ada.email).signIn()).user.id).not.toBe(ada.id)
})

it("answers a repeat after a lost reply in the same way", async () => {
  const ada = await world.person()
  const { change } = await readyToChange(ada)
  expect(await ok(ada.put("/me/email", change))).toEqual(await ok(ada.put("/me/email", change)))
})

it("counts wrong codes at both steps", async () => {
  const ada = await world.person()
  const { change } = await readyToChange(ada)
  const wrongNew = await ada.put("/me/email", { ...change, code: otherThan(change.code) })
  await ok(ada.post("/me/email/old-code"))
  const code = otherThan(world.mail.codeFor(ada.email))
  const wrongOld = await ada.post("/me/email/proof", { code })
  expect([wrongNew, wrongOld].map(({ body }) => body.error.attemptsLeft)).toEqual([4, 4])
  expect((await ok(ada.get("/me"))).user.email).toBe(ada.email)
})

it("needs the caller's own proof, unaltered and recent", async () => {
  const [ada, bo] = [await world.person(), await world.person()]
  const { change } = await readyToChange(ada)
  const [id, until, seal] = change.proof.split(".")
  for (const proof of ["", "é", await proofFor(bo), [id, `${until}0`, seal].join(".")]) {
    const asked = await ada.post("/me/email/new-code", { email: newAddress(), proof })
    const changed = await ada.put("/me/email", { ...change, proof })
    expect([asked.body.error.code, changed.body.error.code]).toEqual([
      "proof_expired",
      "proof_expired",
    ])
  }
  world.clock.advance(30 * MINUTE)
  expect((await ada.put("/me/email", change)).body.error.code).toBe("proof_expired")
})

it("spends the proof on one change", async () => {
  const ada = await world.person()
  const { change } = await readyToChange(ada)
  await ok(ada.put("/me/email", change))
  const again = await ada.post("/me/email/new-code", { email: newAddress(), proof: change.proof })
  expect(again.body.error.code).toBe("proof_expired")
})

it("keeps its codes and proofs to itself", async () => {
  const [ada, bo] = [await world.person(), await world.person()]
  const { change } = await readyToChange(ada)
  const refusals = [
    await signInSteps(world, change.email).verify(change.code),
    await bo.put("/me/email", { ...change, proof: await proofFor(bo) }),
    await world.api.post("/account-deletion", { proof: change.proof, confirm: "DELETE" }),
    await ada.post("/me/email/proof", { code: await signInSteps(world, ada.email).code() }),
  ]
  expect(refusals.map(({ status }) => status)).toEqual([422, 422, 409, 422])
})

it("says that an address is taken only to someone who has its code", async () => {
  const [ada, bo, owner] = [await world.person(), await world.person(), await world.person()]
  const [taken, free] = [await readyToChange(ada, owner.email), await readyToChange(bo)]
  const guess = async (person: Person, { sent, change }: typeof taken) => {
    const reply = await person.put("/me/email", { ...change, code: otherThan(change.code) })
    return [sent, reply.status, reply.body]
  }
  expect(await guess(ada, taken)).toEqual(await guess(bo, free))
  const { status, body } = await ada.put("/me/email", taken.change)
  expect([status, body.error.code]).toEqual([409, "email_taken"])
  expect((await ok(owner.get("/me"))).user.email).toBe(owner.email)
})

it("refuses the present address as the new one", async () => {
  const ada = await world.person()
  const change = { email: ada.email.toUpperCase(), proof: await proofFor(ada) }
  expect((await ada.post("/me/email/new-code", change)).body.error.code).toBe("same_email")
})
