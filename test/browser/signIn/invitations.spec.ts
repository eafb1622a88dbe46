import { workbook } from "../../../backend/src/tests/invitations/workbook"
import { inspect, screenshot } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, codeField, emailField, field, openTab, press, see } from "../support/steps"

const DESKTOP = { viewport: { width: 1280, height: 800 } }

const UNTIDY_LIST = [
  "\ufeffSample staff, spring 2027;;;;;",
  "",
  "Surname;First name;Mobile;E-mail address;Position;Staff No.",
  "Müller;Zoë;07700 900001 ext. 12; Zoe@Example.com ;waiter;P001",
  ";;;;;",
  "Chen;Bo;;Bo Chen <bo@example.com>;Waiter;P002",
  "Sample;Dee;;dee@example;Chef;P003",
].join("\r\n")

const linkIn = ({ text }: { text: string }) => /http\S+\/invitation\S+/.exec(text)![0]

test("an untidy list becomes invitations, and one leads to an offer in a code and two taps", async ({
  world,
  open,
  inbox,
}) => {
  const org = await world.org()
  await org.offer({ places: 3 })
  const web = await open(org.manager, "/console/team", DESKTOP)
  await button(web, "Invite from a list").click()
  await field(web, "Paste rows").fill(UNTIDY_LIST)
  await expect(web.getByRole("row", { name: /Zoë Müller/ })).toContainText(
    "Readyzoe@example.comWaiter07700 900001 ext. 12P001",
  )
  await expect(web.getByRole("row", { name: /Dee Sample/ })).toContainText('job role called "Chef"')
  await inspect(web, "import-preview")
  await button(web, "Invite 2 people").click()
  await see(web, "Not joined yet (2)")
  await expect(button(web, "Invite 0 people")).toBeDisabled()

  const buffer = workbook({
    Team: [
      ["Bo Chen", "bo@example.com"],
      ["Dee Sample", "dee@example.com"],
    ],
  })
  await web.getByLabel("List of people").setInputFiles({ name: "team.xlsx", mimeType: "", buffer })
  await button(web, "Invite 1 person").click()
  await see(web, "Not joined yet (3)")
  await world.runJobs("alert-mail")
  await screenshot(web, "import-sent")

  const mail = await inbox.next("zoe@example.com")
  expect(mail.subject).toContain("Harbour Events")
  const phone = await open(null, linkIn(mail))
  await expect(emailField(phone)).toHaveValue("zoe@example.com")
  await inspect(phone, "invitation-sign-in")
  await button(phone, "Send code").click()
  await codeField(phone).fill(await inbox.nextCode("zoe@example.com"))
  await see(phone, "Zoë Müller · Waiter")
  await inspect(phone, "invitation-join")
  await button(phone, "Join Harbour Events").click()
  await see(phone, "Hello, Zoë")
  await see(phone, "Gala dinner")
  await see(web, "Not joined yet (2)")
  expect(inbox.received.filter(({ to }) => to === "bo@example.com")).toHaveLength(1)
})

test("a manager invites from the phone, and gives a lost inbox's place to a new address", async ({
  world,
  open,
  inbox,
}) => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const [ada] = org.staff
  await org.book(ada, { date: "2027-03-08" })
  const manager = await open(org.manager, "/team")
  await press(manager, "Invite by email")
  await emailField(manager).fill("bo@gmial.com")
  await field(manager, "Name").fill("Bo Chen")
  await inspect(manager, "invite-one")
  await press(manager, "Did you mean bo@gmail.com?")
  await press(manager, "Send invitation")
  await see(manager, "Not joined yet (1)")
  await inspect(manager, "invitation-list")
  await press(manager, "Withdraw from bo@gmail.com")
  await press(manager, "Withdraw")
  await expect(manager.getByText(/Not joined yet/)).toBeHidden()

  await press(manager, /Ada Okafor/)
  await press(manager, /Invite a new address/)
  await emailField(manager).fill("ada.new@example.com")
  await inspect(manager, "invite-in-place")
  await press(manager, "Send invitation")
  await see(manager, "ada.new@example.com is invited")
  await world.runJobs("alert-mail")

  // Her phone is still signed in to the old address.
  const phone = await open(ada, linkIn(await inbox.next("ada.new@example.com")))
  await see(phone, "This invitation is for another address")
  await inspect(phone, "invitation-other-address")
  await press(phone, "Sign out and use that address")
  await expect(emailField(phone)).toHaveValue("ada.new@example.com")
  await press(phone, "Send code")
  await codeField(phone).fill(await inbox.nextCode("ada.new@example.com"))
  await press(phone, "Join Harbour Events")
  await openTab(phone, "Rota")
  await see(phone, "Gala dinner")
})
