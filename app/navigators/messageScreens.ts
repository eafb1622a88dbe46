import type { ScreenList } from "./screenList"
import { Unbuilt } from "./Unbuilt"

export type MessageParams = {
  Thread: { conversationId: string }
}

export const MESSAGE_SCREENS: ScreenList<MessageParams> = {
  Thread: {
    path: "messages/:conversationId",
    title: "Messages",
    audiences: ["staff", "manager"],
    component: Unbuilt,
  },
}

export const MESSAGE_TABS = { Messages: Unbuilt }
