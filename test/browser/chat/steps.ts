import type { Page } from "@playwright/test"

import { button, field } from "../support/steps"

/** The list of conversations lies hidden under it, and repeats its last message. */
export const thread = (page: Page) => page.getByTestId("thread")

export async function write(page: Page, text: string) {
  await field(page, "Message").fill(text)
  await button(page, "Send").click()
}

export async function attach(
  page: Page,
  from: string,
  name: string,
  mimeType: string,
  buffer: Buffer,
) {
  await button(page, "Attach").click()
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, from).click(),
  ])
  await chooser.setFiles({ name, mimeType, buffer })
}

/** Stores "No. 1" to "No. <count>" in an empty conversation, of which everyone has read `read`. */
export async function fillThread(
  world,
  id: string,
  sender: { id: string },
  count: number,
  read: number,
) {
  await world.db.$executeRaw`
    INSERT INTO "Message" (id, "conversationId", seq, "senderId", "clientId", text, "sentAt")
    SELECT gen_random_uuid(), ${id}::uuid, n, ${sender.id}::uuid, n::text, 'No. ' || n, ${world.clock.now()}
    FROM generate_series(1, ${count}::int) n`
  await world.db.conversation.update({ where: { id }, data: { lastSeq: count } })
  await world.db.conversationMember.updateMany({
    where: { conversationId: id },
    data: { readSeq: read },
  })
}
