import { randomUUID } from "node:crypto"

import type { Db } from "../../database/client"
import type { Clock } from "../../gateways/clock.gateway"
import { openSession } from "../../services/signIn/session.service"
import { DAY } from "./fakes"
import { httpClient, ok } from "./http"
import { socketClient } from "./socket"

/** A running server, in this process or another, and a way into its database. */
export interface Site {
  url(): string
  db(): Db
  clock: Clock
}

export interface OrgOptions {
  /** How many staff, or their names. All have the organisation's job role. */
  staff?: number | string[]
  name?: string
  managerName?: string
  timezone?: string
  currency?: string
}

/** Quick ways to reach a state. Only signing in is short-cut: the rest goes through the API. */
export function builders(site: Site) {
  let people = 0

  /** Another signed-in device of someone who exists. */
  async function device(user: { id: string; name: string; email: string }, deviceName = "Phone") {
    const token: string = await openSession(site.db(), user.id, deviceName, site.clock.now())
    return {
      ...httpClient(site.url, token),
      id: user.id,
      name: user.name,
      email: user.email,
      token,
      socket: (url = site.url()) => socketClient(url, token),
      /** The same person, calling another node. */
      on: (node: { url: string }) => httpClient(() => node.url, token),
    }
  }
  type Person = Awaited<ReturnType<typeof device>>

  async function person(details: { name?: string; email?: string; phone?: string } = {}) {
    const data = {
      name: `Person ${++people}`,
      email: `person-${randomUUID().slice(0, 8)}@example.com`,
      ...details,
    }
    const { id } = await site.db().user.create({ data: { ...data, createdAt: site.clock.now() } })
    return device({ ...data, id })
  }

  async function org(options: OrgOptions = {}) {
    const { name = "Harbour Events", timezone = "Europe/London", currency = "GBP" } = options
    const manager = await person({ name: options.managerName ?? "Morgan Manager" })
    const { id, joinCode } = await ok(manager.post("/orgs", { name, timezone, currency }))
    const jobRole = await site.db().jobRole.create({
      data: { orgId: id, name: "Waiter", defaultPayRate: 1250, chargeRate: 2000 },
    })

    async function hire(details: { name?: string; role?: string; jobRoles?: string[] } = {}) {
      const { name: given, ...membership } = details
      const hired = await person(given === undefined ? {} : { name: given })
      await ok(hired.post("/join", { joinCode }))
      const changes = { jobRoles: [jobRole.id], ...membership }
      await ok(manager.patch(`/orgs/${id}/members/${hired.id}`, changes))
      return hired
    }

    /** A draft: tomorrow from 09:00 to 17:00, one place, first to accept. */
    function shift(fields: object = {}) {
      return ok(
        manager.post(`/orgs/${id}/shifts`, {
          title: "Gala dinner",
          address: "1 Quay Street, Bristol",
          date: new Date(site.clock.now().getTime() + DAY).toISOString().slice(0, 10),
          start: "09:00",
          end: "17:00",
          jobRoleId: jobRole.id,
          places: 1,
          payRate: 1250,
          notes: "",
          mode: "first",
          ...fields,
        }),
      )
    }

    /** A shift that has been sent to `to`, or to all in the role. */
    async function offer(fields: object = {}, to?: Person[]) {
      const made = await shift(fields)
      await ok(manager.post(`/shifts/${made.id}/offers`, { userIds: to?.map((one) => one.id) }))
      const offers = await site.db().offer.findMany({ where: { shiftId: made.id } })
      const offerId = (who: Person) => offers.find((one) => one.userId === who.id)!.id
      return { shift: made, offerId }
    }

    /** A shift that `who` has accepted. */
    async function book(who: Person, fields: object = {}) {
      const { shift: made, offerId } = await offer(fields, [who])
      await ok(who.post(`/offers/${offerId(who)}/accept`, {}))
      const booking = await site.db().booking.findFirstOrThrow({ where: { shiftId: made.id } })
      return { shift: made, offerId: offerId(who), bookingId: booking.id }
    }

    const wanted = options.staff ?? 1
    const names =
      typeof wanted === "number" ? Array.from({ length: wanted }, () => undefined) : wanted
    const staff: Person[] = []
    for (const given of names) staff.push(await hire({ name: given }))
    const ids = { id: id as string, joinCode: joinCode as string, jobRoleId: jobRole.id }
    return { ...ids, name, manager, staff, hire, shift, offer, book }
  }

  return { api: httpClient(site.url), person, device, org }
}

type Builders = ReturnType<typeof builders>
export type Person = Awaited<ReturnType<Builders["person"]>>
export type TestOrg = Awaited<ReturnType<Builders["organisation"]>>
