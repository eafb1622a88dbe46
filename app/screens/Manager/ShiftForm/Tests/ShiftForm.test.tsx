import { openTab, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen } from "@testing-library/react-native"

const world = standInWorld()

async function newShift(org, fields = {}) {
  const app = renderApp({ as: org.manager })
  await openTab("Shifts")
  await press("New shift")
  const texts = {
    Title: "Gala dinner",
    "Venue address": "1 Quay Street",
    Date: "5 March 2027",
    Start: "9:00",
    End: "5pm",
    ...fields,
  }
  for (const [label, text] of Object.entries(texts)) await type(label, text)
  return app
}

const shiftsOf = (org) => world.db.shift.findMany({ where: { orgId: org.id } })

test("a shift is created and offered to a shortlist found by search", async () => {
  const org = await world.org({ staff: ["Zoë Adams", "Bo Nguyen"] })
  await newShift(org, { "Pay rate": "13,5", Places: "2" })
  await press("Manager confirms", "radio")
  await press("Save and choose staff")
  await press("Shortlist", "radio")
  await type("Search by name", "ZOE")
  await press(/Zoë Adams/, "checkbox")
  await press("Send offer")
  await see("1 pending")
  expect(await shiftsOf(org)).toMatchObject([
    { date: "2027-03-05", start: "09:00", end: "17:00", payRate: 1350, places: 2, mode: "confirm" },
  ])
})

test("the pay rate follows the role until the manager types their own", async () => {
  const org = await world.org()
  await org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Chef", defaultPayRate: 1800 })
  await newShift(org)
  const rate = () => screen.getByLabelText("Pay rate")
  await press("Chef", "radio")
  expect(rate()).toHaveDisplayValue("18.00")
  await press("Waiter", "radio")
  expect(rate()).toHaveDisplayValue("12.50")
  await type("Pay rate", "15")
  await press("Chef", "radio")
  expect(rate()).toHaveDisplayValue("15")
})

test("each bad field says what is wrong, and nothing is created", async () => {
  const org = await world.org()
  await newShift(org, { Title: " ", Date: "4/5/2027", Places: "51", "Pay rate": "lots" })
  await press("Save and choose staff")
  for (const message of [
    "Enter a title",
    /could be 4 May or 5 April/,
    /from 1 to 50/,
    /amount such as/,
  ]) {
    await see(message)
  }
  expect(await shiftsOf(org)).toEqual([])
})

test("a time that happens twice is asked about", async () => {
  const org = await world.org()
  await newShift(org, { Date: "31 Oct 2027", Start: "01:30", End: "06:00" })
  await press("Save and choose staff")
  await see(/Choose the first or the second/)
  await press(/^First, before/, "radio")
  await see(/5 h 30 min/)
  await press("Save and choose staff")
  await see("Send to")
  expect(await shiftsOf(org)).toMatchObject([{ startsAt: "2027-10-31T00:30:00.000Z" }])
})

test("going back keeps what was typed, and a retry after a lost reply creates one shift", async () => {
  const org = await world.org()
  const { phone } = await newShift(org)
  await press(/^Back/)
  await press("New shift")
  await see(/what you typed earlier/)
  const mend = phone.wire.fail("lostReply", /^POST .*shifts$/)
  await press("Save and choose staff")
  await screen.findByRole("button", { name: "Dismiss" })
  mend()
  await press("Save and choose staff")
  await see("Send to")
  expect(await shiftsOf(org)).toMatchObject([{ title: "Gala dinner" }])
  await press(/^Back/)
  await press("New shift")
  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("")
})

test("an edit leaves alone what another manager changed meanwhile", async () => {
  const org = await world.org()
  const { shift } = await org.book(org.staff[0])
  renderApp({ as: org.manager, at: `/shifts/${shift.id}` })
  await press("Edit")
  await type("End", "18:00")
  await org.manager.patch(`/shifts/${shift.id}`, { payRate: 1400 })
  await press("Save changes")
  await see("Waiter · £14.00/h")
  expect(await shiftsOf(org)).toMatchObject([{ end: "18:00", payRate: 1400 }])
})
