import { Modal } from "react-native"
import { gone, openTab, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

import { askForCode, CODE_FIELD, newAddress, wrongFor } from "./signingIn"

const world = standInWorld()

const statusOf = async (person) => (await person.get("/me")).status

describe("devices", () => {
  test("show their last use, and sign out one, then all the others", async () => {
    const ada = await world.person()
    const [tablet, laptop] = [await world.device(ada, "Tablet"), await world.device(ada, "Laptop")]
    await world.travel(3 * 3_600_000)
    renderApp({ as: ada, at: "/profile/devices" })
    await see("This device")
    expect(screen.getAllByText("Last used 3 hours ago")).toHaveLength(2)

    await press("Sign out Tablet")
    await press("Sign out")
    await gone("Tablet")
    expect([await statusOf(tablet), await statusOf(laptop)]).toEqual([401, 200])
    await press("Sign out all other devices")
    await press("Sign out")
    await gone("Laptop")
    expect([await statusOf(laptop), await statusOf(ada)]).toEqual([401, 200])
  })
})

describe("changing the address", () => {
  async function pastOldCode(person, email: string) {
    await type("New email", email)
    await press("Send code")
    await see("Check your current email")
    await type(CODE_FIELD, await world.mail.codeFor(person.email))
  }
  async function enterNewCode(email: string) {
    await see("Now check your new email")
    await type(CODE_FIELD, await world.mail.codeFor(email))
  }

  test("takes a code to each, and Profile then shows the new one", async () => {
    const [ada] = (await world.org()).staff
    const email = newAddress()
    renderApp({ as: ada })
    await openTab("Profile")
    await press(/^Email/)
    await type("New email", ada.email.toUpperCase())
    await press("Send code")
    await see("That is already your address")
    await pastOldCode(ada, email)
    await enterNewCode(email)
    await gone("Now check your new email")
    await see(email)
    expect((await ada.get("/me")).body.user.email).toBe(email)
  })

  test("to one that is taken says so, and another needs no second code to the old", async () => {
    const [ada, bo, email] = [await world.person(), await world.person(), newAddress()]
    renderApp({ as: ada, at: "/profile/email" })
    await pastOldCode(ada, bo.email)
    await enterNewCode(bo.email)
    await see(/already has its own account/)
    await type("New email", email)
    await press("Send code")
    await enterNewCode(email)
    await waitFor(async () => expect((await ada.get("/me")).body.user.email).toBe(email))
  })
})

describe("deleting the account", () => {
  const deleteButton = () => screen.getByRole("button", { name: "Delete my account" })
  async function confirmDeletion() {
    await type("Type DELETE to confirm", "DELETE")
    await press("Delete my account")
  }

  test("says first what stays and what is at stake, and needs the word", async () => {
    const org = await world.org()
    const [ada] = org.staff
    await org.book(ada)
    await org.book(ada, { date: "2027-03-20" })
    await world.travel("2027-03-03T08:00:00Z")
    const { phone } = renderApp({ as: ada, live: true })
    phone.storage.write(`kept.${ada.id}`, "something that outlasts a sign-out")
    await openTab("Profile")
    await press("Delete account")
    await see(/stay with the organisation under your name alone/)
    await see(/Hours for 1 shift at Harbour Events are not submitted/)
    await see(/1 booked shift at Harbour Events/)
    await type("Type DELETE to confirm", "DELET")
    expect(deleteButton()).toBeDisabled()

    // The socket's closing signs the app out before the reply arrives.
    const release = phone.wire.hold(/DELETE \/me/)
    await confirmDeletion()
    await screen.findByLabelText("Email")
    release()
    await see("Your account has been deleted.")
    expect([phone.token.stored, phone.storage.keys()]).toEqual([null, []])
  })

  test("is open from Join, and a failure loses nothing", async () => {
    const ada = await world.person()
    const { phone } = renderApp({ as: ada })
    await press("Delete account")
    const mend = phone.wire.fail("server", /DELETE/)
    await confirmDeletion()
    await see(/The server has a problem/)
    mend()
    await press("Delete my account")
    await see("Your account has been deleted.")
    expect(await statusOf(ada)).toBe(401)
  })

  test("offers a last manager a hand-over", async () => {
    const org = await world.org({ staff: ["Ada Okafor", "Bo Chen"] })
    renderApp({ as: org.manager, at: "/profile/delete" })
    await see("You are the only manager of Harbour Events")
    await press("Choose a new manager")
    await type("Search the team", "chen")
    const shownModal = () => screen.UNSAFE_getByType(Modal).instance
    const chooser = shownModal()
    await press(/Bo Chen/)
    // iOS would refuse to present a second one while the first is closing.
    expect(shownModal() === chooser).toBe(true)
    await press("Make manager")
    await gone("You are the only manager of Harbour Events")
    expect((await org.staff[1].get("/me")).body.memberships[0].role).toBe("manager")
  })

  test("works on the public page with only the code", async () => {
    const ada = await world.person()
    const { phone } = renderApp({ at: "/delete-account" })
    await see("Delete your account")
    const code = await askForCode(world, ada.email)
    await type(CODE_FIELD, wrongFor(code))
    await see(/4 tries left/)
    await type(CODE_FIELD, code)
    await confirmDeletion()
    await see("Your account has been deleted")
    expect([await statusOf(ada), phone.token.stored]).toEqual([401, null])
  })

  test("on the public page says when there is no account, and makes none", async () => {
    const email = newAddress()
    renderApp({ at: "/delete-account" })
    await see("Delete your account")
    await type(CODE_FIELD, await askForCode(world, email))
    await see("There is no account to delete")
    expect(await world.db.user.count({ where: { email } })).toBe(0)
  })
})
