import { gone, press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

const cell = (day) => screen.getByRole("checkbox", { name: `${day}: Available` })

async function opened() {
  const org = await world.org()
  const [ada] = org.staff
  const { phone } = renderApp({ as: ada, at: "/profile/availability" })
  const expectSaved = (saved) =>
    waitFor(async () =>
      expect((await ada.get(`/orgs/${org.id}/availability`)).body).toMatchObject(saved),
    )
  return { phone, expectSaved }
}

test("a day of the week is set by a tap, and cleared by another", async () => {
  const { expectSaved } = await opened()
  await press("Sunday: Unavailable", "checkbox")
  await expectSaved({ weekly: [{ weekday: 0, available: false }] })
  await press("Sunday: Unavailable", "checkbox")
  await expectSaved({ weekly: [] })
})

test("a read that began before a tap does not undo it", async () => {
  const { phone } = await opened()
  await see("Usual week")
  const releaseOldRead = phone.wire.hold(/^GET .*availability/)
  await press("Monday: Available", "checkbox")
  await waitFor(() => expect(cell("Monday")).toBeEnabled())
  await press("Tuesday: Available", "checkbox")
  await waitFor(() => expect(cell("Tuesday")).toBeEnabled())

  const reads = () => phone.wire.requests.filter(({ line }) => /^GET .*availability/.test(line))
  const before = reads().length
  releaseOldRead()
  const releaseNewRead = phone.wire.hold(/^GET .*availability/)
  await waitFor(() => expect(reads().length).toBeGreaterThan(before))
  expect(cell("Tuesday")).toBeChecked()
  releaseNewRead()
})

test("a day that fails to save says so, and is not left ticked", async () => {
  const { phone } = await opened()
  phone.wire.fail("server", /^PATCH/)
  await press("Monday: Available", "checkbox")
  await see("Monday was not saved")
  expect(cell("Monday")).not.toBeChecked()
})

test("dates in two months are added together, and one is removed", async () => {
  const { expectSaved } = await opened()
  await press("Add dates")
  await press("Wednesday 31 March 2027")
  await press("Next month")
  await press("Thursday 1 April 2027")
  await press("Save 2 dates")
  await press("Remove Wed 31 Mar")
  await gone("Wed 31 Mar")
  await expectSaved({ exceptions: [{ date: "2027-04-01", available: false }] })
})
