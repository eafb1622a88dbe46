import { randomUUID } from "node:crypto"

import type { Person } from "../support/builders"
import { ok } from "../support/http"
import type { SocketClient } from "../support/socket"
import { until } from "../support/until"
import type { World } from "../support/world"

/** An organisation whose manager, Ada and Bo share a conversation that Cy is not in. */
export async function team(world: World) {
  const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
  const [ada, bo, cy] = org.staff as [Person, Person, Person]
  const body = { title: "Bar team", memberIds: [ada.id, bo.id] }
  const { id } = await ok(org.manager.post(`/orgs/${org.id}/conversations`, body))
  const change = (who: Person, fields: object) =>
    ok(org.manager.patch(`/orgs/${org.id}/members/${who.id}`, fields))
  return { org, manager: org.manager, ada, bo, cy, id, change }
}

/** Sends a message, and gives the frame that answers it: its own copy or an error. */
export async function answerTo(socket: SocketClient, conversationId: string, fields: object) {
  const frame = { type: "message.send", clientId: randomUUID(), conversationId, ...fields }
  const seen = socket.frames.length
  socket.send(frame)
  const answers = (f: any) => (f.clientId ?? f.message?.clientId) === frame.clientId
  return until(() => socket.frames.slice(seen).find(answers))
}

export async function say(who: Person, conversationId: string, content: string | object) {
  const socket = await who.socket()
  const fields = typeof content === "string" ? { text: content } : content
  const answer = await answerTo(socket, conversationId, fields)
  await socket.close()
  if (answer.type === "error") throw new Error(JSON.stringify(answer.error))
  return answer.message
}

/** Resolves once the server has dealt with every frame sent before. */
export async function settled(socket: SocketClient) {
  socket.send({ type: "ping" })
  await socket.next("pong")
}

export async function messagesOf(who: Person, id: string, query = "") {
  return (await ok(who.get(`/conversations/${id}/messages${query}`))).items
}

export async function conversationsOf(who: Person, orgId: string) {
  return (await ok(who.get(`/orgs/${orgId}/conversations`))).items
}

export async function alertsOf(who: Person, type: string) {
  return (await ok(who.get("/notifications"))).items.filter((one: any) => one.type === type)
}

export function messageAlerts(who: Person) {
  return alertsOf(who, "message")
}

export async function textsOf(who: Person, id: string) {
  return (await messagesOf(who, id)).map((message: any) => message.text)
}

export async function markRead(who: Person, conversationId: string, seq: number) {
  const socket = await who.socket()
  socket.send({ type: "conversation.read", conversationId, seq })
  await settled(socket)
  await socket.close()
}

export function formWith(content: Buffer | string, name: string, type = "") {
  const form = new FormData()
  form.append("file", new Blob([content as never], { type }), name)
  return form
}

export async function download(world: World, who: Person, path: string) {
  const reply = await fetch(`${world.url}/api/uploads/${path}`, {
    headers: { authorization: `Bearer ${who.token}` },
  })
  return {
    status: reply.status,
    headers: reply.headers,
    bytes: Buffer.from(await reply.arrayBuffer()),
  }
}
