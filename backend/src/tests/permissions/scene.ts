import { TEST_EPOCH } from "../support/fakes"
import { ok } from "../support/http"
import type { World } from "../support/world"

export const hoursOf = ({ shift }) => ({ start: shift.startsAt, end: shift.endsAt, breakMin: 30 })

export function fileForm() {
  const form = new FormData()
  form.append("file", new Blob(["menu"]), "menu.txt")
  return form
}

/** An organisation in which `owner` has one of every record, and everyone who might reach for them. */
export async function buildScene(world: World) {
  world.clock.set(TEST_EPOCH)
  const org = await world.org({ staff: ["Owner Person", "Colleague Person", "Former Person"] })
  const rival = await world.org({ staff: 0, name: "Rival Agency" })
  const [owner, colleague, deactivated] = org.staff
  const host = await org.hire({ role: "manager", jobRoles: [] })
  const { manager, id: orgId } = org
  await ok(owner.patch("/me", { phone: "07700 900111" }))
  await ok(colleague.patch("/me", { phone: "07700 900222" }))

  // The owner also works for the rival, at the time of this organisation's confirm-mode shift.
  await ok(owner.post("/join", { joinCode: rival.joinCode }))
  await ok(
    rival.manager.patch(`/orgs/${rival.id}/members/${owner.id}`, { jobRoles: [rival.jobRoleId] }),
  )
  await rival.book(owner, { date: "2027-03-12", title: "Rival job" })
  const clashing = await org.offer({ date: "2027-03-12" }, [owner])

  const due = await org.book(owner, { date: "2027-03-01" })
  const worked = await org.book(owner, { date: "2027-03-02" })
  const recalled = await org.book(owner, { date: "2027-03-03" })
  const running = await org.book(owner, { date: "2027-03-04", start: "07:00", end: "10:00" })
  const booked = await org.book(owner, { date: "2027-03-09" })
  const open = await org.offer({ date: "2027-03-10" }, [owner])
  const toConfirm = await org.offer({ date: "2027-03-11", mode: "confirm" }, [owner])
  await ok(owner.post(`/offers/${toConfirm.offerId(owner)}/available`))
  const unrated = await org.shift({ date: "2027-03-13" })
  await world.db.shift.update({ where: { id: unrated.id }, data: { chargeRate: null } })

  world.clock.set("2027-03-04T08:00:00Z")
  const submit = (booking, note) =>
    ok(owner.post(`/bookings/${booking.bookingId}/timesheet`, { ...hoursOf(booking), note }))
  const sheet = await submit(worked, "Owner's hours")
  const draft = await submit(recalled, "Draft hours")
  await ok(owner.post(`/timesheets/${draft.id}/recall`))

  const february = { from: "2027-02-01", to: "2027-02-28" }
  const payRun = await ok(manager.post(`/orgs/${orgId}/pay-runs`, february))

  const memberIds = [owner.id, deactivated.id]
  const chat = await ok(
    host.post(`/orgs/${orgId}/conversations`, { title: "Private talk", memberIds }),
  )
  const attachment = await ok(owner.post("/uploads", fileForm()))
  const socket = await owner.socket()
  const say = async (clientId, content) => {
    socket.send({ type: "message.send", clientId, conversationId: chat.id, ...content })
    return (await socket.next("message.new")).message
  }
  await say("file", { attachment })
  const share = await say("share", { liveLocation: { lat: 51.45, lng: -2.6, minutes: 15 } })
  await socket.close()

  const deactivate = ({ id }) => ok(host.patch(`/orgs/${orgId}/members/${id}`, { active: false }))
  await deactivate(deactivated)
  await world.device(owner, "Tablet")
  const tablet = await world.db.session.findFirstOrThrow({
    where: { userId: owner.id, deviceName: "Tablet" },
  })

  const sent = { sentAt: world.clock.now(), timesSent: 1, expiresAt: new Date("2027-03-18") }
  const invite = (from, email) =>
    world.db.invitation.create({
      data: { ...sent, orgId: from.id, invitedBy: from.manager.id, email },
    })
  const invitation = await invite(org, "invited@example.com")
  const ownInvitation = await invite(rival, owner.email)

  return {
    ...{ org, rival, orgId, owner, colleague, deactivated, manager, host, deactivate },
    ...{ clashing, due, running, booked, open, toConfirm, unrated, sheet, draft, payRun },
    ...{ chat, attachment, share, tablet, invitation, ownInvitation },
    outsider: await world.person(),
  }
}

export type Scene = Awaited<ReturnType<typeof buildScene>>
