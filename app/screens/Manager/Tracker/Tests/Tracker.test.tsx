import { press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen } from "@testing-library/react-native"

const world = standInWorld()

async function bothAvailable() {
  const org = await world.org({ staff: ["Ada", "Bo"] })
  const { shift, offerId } = await org.offer({ mode: "confirm", places: 2 })
  for (const person of org.staff)
    await person.post(`/offers/${await offerId(person)}/available`, {})
  renderApp({ as: org.manager, at: `/shifts/${shift.id}` })
  return { org, booked: () => world.db.booking.count({ where: { shiftId: shift.id } }) }
}

test("a confirm that cannot book everyone names who, and books nobody", async () => {
  const { org, booked } = await bothAvailable()
  await press(/Ada/, "checkbox")
  await press(/Bo/, "checkbox")
  await org.book(org.staff[1], { title: "Book launch" })
  await press("Confirm")
  await see("Nobody was booked. Unavailable for this shift: Bo.")
  await see("1 ticked for 2 places")
  expect(await booked()).toBe(0)
})

test("confirming too few asks first, since the others are turned away", async () => {
  const { booked } = await bothAvailable()
  await press(/Ada/, "checkbox")
  await press("Confirm")
  await see(/1 place will stay open, and 1 available person/)
  expect(await booked()).toBe(0)
  await press("Book only 1")
  await see("1 confirmed · 1 not selected")
})

test("a reply arrives by itself, and that person can be taken off", async () => {
  const org = await world.org({ staff: ["Ada"] })
  const [ada] = org.staff
  const { shift, offerId } = await org.offer()
  renderApp({ as: org.manager, at: `/shifts/${shift.id}`, live: true })
  await see("1 pending")
  await ada.post(`/offers/${await offerId(ada)}/accept`, {})
  await see("1 of 1 place filled")
  await press("Take Ada off this shift")
  await press("Take off shift")
  await see("Taken off")
  await see("0 of 1 place filled")
})

test("cancelling needs a reason, which is kept if the sheet is closed", async () => {
  const org = await world.org()
  const { shift } = await org.book(org.staff[0])
  renderApp({ as: org.manager, at: `/shifts/${shift.id}` })
  await press("Cancel shift")
  await press("Yes, cancel shift")
  await see("Give a reason")
  await type("Reason", "Flooded")
  await press("Keep shift")
  await press("Cancel shift")
  await press("Yes, cancel shift")
  await see("Cancelled: Flooded")
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull()
})

test("someone is booked from the tracker, and the shift is copied and sent", async () => {
  const org = await world.org({ staff: ["Ada", "Bo"] })
  const { shift } = await org.offer({}, [org.staff[1]])
  renderApp({ as: org.manager, at: `/shifts/${shift.id}` })
  await press("Book someone")
  await press(/Ada/)
  await press("Book them")
  await see("Not seen yet")
  await see("Never replied")
  await press("Copy")
  await press("Friday 5 March 2027")
  await press("Copy to 1 date")
  await press("Send all")
  await see("1 shift sent")
  expect(await world.db.offer.count({ where: { orgId: org.id, status: "pending" } })).toBe(2)
})
