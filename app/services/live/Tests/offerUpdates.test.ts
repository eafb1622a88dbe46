import { startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { waitFor } from "@testing-library/react-native"

import { homeApi } from "@/services/api/homeApi"
import { offersApi } from "@/services/api/offersApi"
import { selectClosedOffer } from "@/store/closedOffersSlice"

const world = standInWorld()
const { offerPages, acceptOffer } = offersApi.endpoints

/** An app with its offers and its home open, once the reads of its start are over. */
async function openApp(person: any, orgId: string, { live = true } = {}) {
  const { store, phone, gateways } = startRuntime({ as: person, live })
  const home = { params: { id: orgId } }
  await waitFor(() => expect(gateways.socket.isReady()).toBe(true))
  await store.dispatch(offerPages.initiate({}))
  await store.dispatch(homeApi.endpoints.staffHome.initiate(home))
  return {
    store,
    phone,
    socket: gateways.socket,
    offers: () =>
      offerPages
        .select({})(store.getState())
        .data!.pages.flatMap(({ items }) => items),
    home: () => homeApi.endpoints.staffHome.select(home)(store.getState()).data!,
  }
}

test("a bystander's cache follows offers, accepts, edits and a restart, and reads no list", async () => {
  const org = await world.org({ staff: 3 })
  const [ada, bo, cy] = org.staff
  const app = await openApp(cy, org.id)
  const listReads = () =>
    app.phone.wire.requests.filter(({ line }) => line === "GET /offers").length
  async function matchesServer() {
    const { items } = (await cy.get("/offers")).body
    const { offersToAnswer, unreadAlerts } = (await cy.get(`/orgs/${org.id}/home/staff`)).body
    await waitFor(() => {
      expect(app.offers()).toEqual(items)
      expect(app.home()).toMatchObject({ offersToAnswer, unreadAlerts })
    })
  }
  const nextCursor = () =>
    new Promise((resolve) =>
      app.socket.subscribe((frame) => frame.type === "synced" && resolve(frame)),
    )
  await nextCursor()
  const readsAtStart = listReads()

  const late = await org.offer({ places: 2, start: "18:00", end: "22:00" })
  const early = await org.offer()
  await matchesServer()
  expect(app.offers().map(({ shiftId }) => shiftId)).toEqual([early.shift.id, late.shift.id])
  await ada.post(`/offers/${await late.offerId(ada)}/accept`, {})
  await matchesServer()
  await org.manager.patch(`/shifts/${early.shift.id}`, { start: "22:30", end: "23:30" })
  await matchesServer()
  await bo.post(`/offers/${await late.offerId(bo)}/accept`, {})
  await matchesServer()
  expect(selectClosedOffer(app.store.getState(), await late.offerId(cy))).toMatchObject({
    closedBy: "filled",
  })

  await world.restart()
  await org.manager.post(`/shifts/${early.shift.id}/cancel`, { reason: "Rain" })
  await matchesServer()
  expect(app.offers()).toEqual([])
  expect(listReads()).toBe(readsAtStart)
})

test("a slow reply does not undo the news that overtook it", async () => {
  const org = await world.org()
  const { shift } = await org.offer({ places: 3 })
  const app = await openApp(org.staff[0], org.id, { live: false })
  const release = app.phone.wire.hold(/GET \/offers/)
  const reading = app.store.dispatch(offerPages.initiate({}, { forceRefetch: true }))
  app.phone.socket.emit({ type: "shift.places", shiftId: shift.id, filled: 2, placesLeft: 1 })
  release()
  await reading
  expect(app.offers()[0].shift.placesLeft).toBe(1)
})

test("an accept takes its card from the reply, and a busy server is asked again", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { offerId } = await org.offer({ places: 2 })
  const app = await openApp(ada, org.id, { live: false })
  const error = { code: "busy", message: "Busy", retryAfterSeconds: 0.05 }
  const mend = app.phone.wire.fail({ status: 503, body: { error } }, /home/)
  app.phone.wire.requests.length = 0

  await app.store.dispatch(acceptOffer.initiate({ params: { id: await offerId(ada) }, body: {} }))
  expect(app.offers()).toEqual([])
  await waitFor(
    () => expect(app.phone.wire.requests.some(({ line }) => /home/.test(line))).toBe(true),
    { interval: 5 },
  )
  mend()
  await waitFor(() => expect(app.home().nextShift).not.toBeNull())
})
