import { NewConversationScreen } from "@/screens/Messages/Conversations/NewConversationScreen"
import { AddPeopleScreen } from "@/screens/Messages/Members/AddPeopleScreen"
import { ConversationMembersScreen } from "@/screens/Messages/Members/ConversationMembersScreen"
import { ThreadScreen } from "@/screens/Messages/Thread/ThreadScreen"

import type { ScreenList } from "./screenList"

export type MessageParams = {
  Thread: { conversationId: string }
  ConversationMembers: { conversationId: string }
  AddPeople: { conversationId: string }
  NewConversation: undefined
}

export const MESSAGE_SCREENS: ScreenList<MessageParams> = {
  Thread: {
    path: "messages/:conversationId",
    title: "Conversation",
    audiences: ["staff", "manager"],
    component: ThreadScreen,
  },
  ConversationMembers: {
    path: "messages/:conversationId/members",
    title: "Members",
    audiences: ["staff", "manager"],
    component: ConversationMembersScreen,
  },
  AddPeople: {
    path: "messages/:conversationId/add",
    title: "Add people",
    audiences: ["staff", "manager"],
    needs: "chat.manage",
    component: AddPeopleScreen,
  },
  NewConversation: {
    path: "new-conversation",
    title: "New conversation",
    audiences: ["staff", "manager"],
    needs: "chat.create",
    component: NewConversationScreen,
  },
}
