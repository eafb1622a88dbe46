import { randomUUID } from "node:crypto"

import { renderApp } from "@test/app/renderApp"
import { act, screen, waitFor, within } from "@testing-library/react-native"

/** An organisation whose manager, Ada and Bo share a conversation that Cy is not in. */
export async function barTeam(world: any) {
  const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
  const [ada, bo, cy] = org.staff
  const made = await org.manager.post(`/orgs/${org.id}/conversations`, {
    title: "Bar team",
    memberIds: [ada.id, bo.id],
  })
  const conversationId: string = made.body.id
  let lastSeq = 0

  /** Stores messages without telling any socket, and gives the frames that would tell of them. */
  async function store(sender: { id: string }, ...contents: (string | object)[]) {
    const after = lastSeq
    const data = contents.map((content) => ({
      conversationId,
      seq: ++lastSeq,
      senderId: sender.id,
      clientId: randomUUID(),
      sentAt: new Date(),
      ...(typeof content === "string" ? { text: content } : content),
    }))
    await world.db.message.createMany({ data })
    await world.db.conversation.update({ where: { id: conversationId }, data: { lastSeq } })
    const page = await org.manager.get(`/conversations/${conversationId}/messages?after=${after}`)
    return page.body.items.map((message: object) => ({ type: "message.new", message }))
  }

  async function markAllRead() {
    await world.db.conversationMember.updateMany({
      where: { conversationId },
      data: { readSeq: lastSeq },
    })
  }

  /** The app, signed in as Ada unless a phone is given, with the thread loaded. */
  async function openThread(options: Parameters<typeof renderApp>[0] = {}) {
    const as = options.phone ? undefined : ada
    const app = renderApp({ as, at: `/messages/${conversationId}`, ...options })
    await waitFor(() => expect(app.store.getState().threads[conversationId]?.messages).toBeTruthy())
    return app
  }

  return { org, ada, bo, cy, conversationId, store, markAllRead, openThread }
}

/** The texts that match, oldest first, as a person reads down the thread. */
export function shown(pattern: RegExp) {
  return within(screen.getByTestId("thread"))
    .queryAllByText(pattern)
    .map((text) => text.props.children)
    .reverse()
}

export function framesOf(phone: { socket: { sent: any[] } }, type: string) {
  return phone.socket.sent.filter((frame) => frame.type === type)
}

/** Jest lays nothing out, so a test says which messages the list has on screen. */
export function bringOnScreen(...seqs: number[]) {
  const viewableItems = seqs.map((seq) => ({ item: { seq } }))
  act(() => screen.getByTestId("thread").props.onViewableItemsChanged({ viewableItems }))
}
