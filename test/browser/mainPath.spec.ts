import { addRole, createOrganisation } from "./console/steps"
import { DESK, expect, test } from "./support/fixtures"
import { button, field, openTab, see, signInAs } from "./support/steps"

test("one shift goes from offer to approved hours, and is still there after a restart", async ({
  world,
  inbox,
  open,
  travel,
}) => {
  const desk = await open(null, "/console", { viewport: DESK })
  const [staff, manager] = [await open(null), await open(null)]
  let joinCode = ""

  await test.step("a manager creates an organisation and a job role", async () => {
    await signInAs(desk, inbox, "morgan@example.com")
    joinCode = await createOrganisation(desk, { ownName: "Morgan Sample" })
    expect(joinCode).toMatch(/^[A-Z\d]{8}$/)
    await addRole(desk, "Waiter", "12,50")
  })

  await test.step("a staff member signs in and joins", async () => {
    await signInAs(staff, inbox, "sam@example.com")
    await field(staff, "Join code").fill(joinCode)
    await button(staff, "Continue").click()
    await see(staff, "Harbour Events")
    await field(staff, "Your name").fill("Sam Sample")
    await button(staff, "Join").click()
    await see(staff, "No offers right now")
  })

  await test.step("the manager gives them the role and offers a shift", async () => {
    await signInAs(manager, inbox, "morgan@example.com")
    await button(manager, "Team").click()
    await button(manager, /Sam Sample/).click()
    await manager.getByRole("checkbox", { name: "Waiter" }).click()
    await button(manager, "Save job roles").click()
    await see(manager, "Job roles saved")
    await button(manager, "Back").click()
    await button(manager, "Back").click()

    await openTab(manager, "Shifts")
    await button(manager, "New shift").click()
    await field(manager, "Title").fill("Gala dinner")
    await field(manager, "Venue address").fill("1 Quay Street, Bristol")
    await field(manager, "Date").fill("2027-03-02")
    await field(manager, "Start").fill("9:00")
    await field(manager, "End").fill("5pm")
    await button(manager, "Save and choose staff").click()
    await see(manager, "1 person in Waiter")
    await button(manager, "Send offer").click()
  })

  await test.step("the offer arrives by itself, and one tap books it", async () => {
    for (const text of ["Tue 2 Mar, 09:00–17:00", "1 Quay Street", "Waiter", "£12.50/h"]) {
      await see(staff, text)
    }
    await see(staff, "1 place left")
    await button(staff, /^Accept/).click()
    await see(manager, /^Accepted$/)
    await openTab(staff, "Rota")
    await button(staff, /^Tuesday 2 March/).click()
    await expect(button(staff, /Gala dinner/)).toBeVisible()
  })

  await test.step("they submit their hours, and the manager approves them", async () => {
    await travel("2027-03-02T17:10:00Z")
    await button(staff, /Gala dinner/).click()
    await button(staff, "Submit timesheet").click()
    await field(staff, "Unpaid break").fill("30")
    await field(staff, "Driving").fill("20")
    await button(staff, "Submit").click()

    await button(manager, "Back").click()
    await openTab(manager, "Timesheets")
    for (const text of [/^7 h 30 min$/, /450 paid minutes/, "20 min driving"])
      await see(manager, text)
    await button(manager, /^Approve/).click()
    await see(staff, "These hours are locked")
  })

  await test.step("a device that has cached nothing finds it all after a restart", async () => {
    await world.restart()
    const fresh = await open(null)
    await signInAs(fresh, inbox, "sam@example.com")
    await openTab(fresh, "Timesheets")
    await button(fresh, /Gala dinner.*Approved/).click()
    for (const text of ["Approved by Morgan Sample", "7 h 30 min", /^20 min$/])
      await see(fresh, text)
  })
})
