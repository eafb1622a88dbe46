import { z } from "zod"

import { OFFER_CLOSURES, OFFER_STATUSES, REPLY_OUTCOMES } from "../rules/offers"
import { TIMESHEET_STATUSES } from "../rules/timesheets"
import { instant, pageOf, pageQuery, recordId, typedLine } from "./common"
import { MAX_PEOPLE_AT_ONCE } from "./members"
import { defineRoute } from "./route"
import { shift } from "./shifts"
import { version } from "./workFields"

export const offer = z.object({
  id: z.string(),
  orgId: z.string(),
  shiftId: z.string(),
  userId: z.string(),
  status: z.enum(OFFER_STATUSES),
  closedBy: z.enum(OFFER_CLOSURES).nullable(),
  sentAt: instant,
  respondedAt: instant.nullable(),
  /** Their live booking on the shift. */
  bookingId: z.string().nullable(),
})
export type Offer = z.output<typeof offer>

export const ownOffer = offer.extend({ shift })
export type OwnOffer = z.output<typeof ownOffer>

/**
 * Advice on one person for one shift. `booked` is a clash in this organisation; a clash in
 * another reads `unavailable`, the same as a day off. `unknown` means that they have not said.
 */
const availabilityHint = z.enum(["available", "unavailable", "booked", "unknown"])
export type AvailabilityHint = z.output<typeof availabilityHint>

export const candidate = z.object({
  userId: z.string(),
  name: z.string(),
  availability: availabilityHint,
  /** Null until the shift has been offered to them. */
  offerStatus: z.enum(OFFER_STATUSES).nullable(),
  /** Whether shortlisting them would send an offer. */
  canBeOffered: z.boolean(),
  /** Whether they hold the shift's job role. */
  inRole: z.boolean(),
})
export type Candidate = z.output<typeof candidate>

export const trackedOffer = offer.extend({
  name: z.string(),
  phone: z.string().nullable(),
  availability: availabilityHint,
  outcome: z.enum(REPLY_OUTCOMES),
  /** False once they have left or been deactivated. */
  active: z.boolean(),
  jobRoles: z.array(z.string()),
  /** Whether they have seen that they were booked, moved or had their pay cut; null if none happened. */
  seen: z.boolean().nullable(),
  cannotAttendAt: instant.nullable(),
  cannotAttendReason: z.string().nullable(),
  checkInAt: instant.nullable(),
  /** Why the check-in's time may not be what it seems. */
  checkInCaveat: z.string().nullable(),
  /** Null while there is no timesheet, or only a draft. */
  timesheet: z.object({ id: z.string(), status: z.enum(TIMESHEET_STATUSES) }).nullable(),
})
export type TrackedOffer = z.output<typeof trackedOffer>

const manage = { action: "shift.manage", on: "shift" } as const
const answer = {
  method: "POST",
  access: { action: "offer.answer", on: "offer" },
  /** The version of the shift on the card that was tapped. */
  body: z.object({ shiftVersion: version.optional() }),
  reply: ownOffer,
} as const

const ownOfferQuery = pageQuery.extend({ show: z.enum(["open", "declined"]).default("open") })

export const offerRoutes = {
  listCandidates: defineRoute({
    method: "GET",
    path: "/shifts/:id/candidates",
    summary: "The active members who hold the shift's job role, or all of them, by name",
    access: manage,
    query: pageQuery.extend({
      search: typedLine("The search", 100).optional(),
      who: z.enum(["role", "everyone"]).default("role"),
    }),
    /** `total` is everyone in the role, whatever the search. */
    reply: pageOf(candidate).extend({ total: z.number() }),
  }),
  sendOffers: defineRoute({
    method: "POST",
    path: "/shifts/:id/offers",
    summary: "Offer a shift to a shortlist, or to all in its job role who have not had it",
    access: manage,
    body: z.object({
      userIds: z
        .array(recordId)
        .min(1, "Choose at least one person")
        .max(MAX_PEOPLE_AT_ONCE)
        .optional(),
    }),
    /** The offers of everyone addressed, in one page. `sent` counts those that this call made. */
    reply: pageOf(offer).extend({ sent: z.number() }),
  }),
  trackOffers: defineRoute({
    method: "GET",
    path: "/shifts/:id/offers",
    summary: "Every recipient: booked, available, pending, then the rest, each by name",
    access: manage,
    query: pageQuery,
    reply: pageOf(trackedOffer).extend({
      counts: z.record(z.enum(OFFER_STATUSES), z.number()),
      outcomes: z.record(z.enum(REPLY_OUTCOMES), z.number()),
    }),
  }),
  listOwnOffers: defineRoute({
    method: "GET",
    path: "/orgs/:id/offers",
    summary:
      "The caller's open offers, or those declined that can be answered again; soonest first",
    access: { action: "org.view", on: "org" },
    query: ownOfferQuery,
    reply: pageOf(ownOffer),
  }),
  listAllOwnOffers: defineRoute({
    method: "GET",
    path: "/offers",
    summary: "The same, in all of the caller's organisations",
    access: "signedIn",
    query: ownOfferQuery,
    reply: pageOf(ownOffer),
  }),
  acceptOffer: defineRoute({
    ...answer,
    path: "/offers/:id/accept",
    summary: "Take a place on a first-to-accept shift",
  }),
  markAvailable: defineRoute({
    ...answer,
    path: "/offers/:id/available",
    summary: "Put oneself forward for a manager-confirm shift",
  }),
  declineOffer: defineRoute({
    ...answer,
    path: "/offers/:id/decline",
    summary: "Decline an offer, or give up its booking more than 24 hours ahead",
  }),
}
