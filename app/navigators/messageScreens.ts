import { NewConversationScreen } from "@/screens/Messages/Conversations/NewConversationScreen"
import { AddPeopleScreen } from "@/screens/Messages/Members/AddPeopleScreen"
import { ConversationMembersScreen } from "@/screens/Messages/Members/ConversationMembersScreen"
import { ReportedMessagesScreen } from "@/screens/Messages/Moderation/ReportedMessagesScreen"
import { UnmanagedConversationsScreen } from "@/screens/Messages/Moderation/UnmanagedConversationsScreen"
import { ThreadScreen } from "@/screens/Messages/Thread/ThreadScreen"

import type { ScreenList } from "./screenList"

export type MessageParams = {
  Thread: { conversationId: string }
  ConversationMembers: { conversationId: string }
  AddPeople: { conversationId: string }
  NewConversation: undefined
  ReportedMessages: undefined
  UnmanagedConversations: undefined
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
  ReportedMessages: {
    path: "reported-messages",
    title: "Reported messages",
    audiences: ["staff", "manager"],
    needs: "chat.moderate",
    component: ReportedMessagesScreen,
  },
  UnmanagedConversations: {
    path: "unmanaged-conversations",
    title: "With no manager",
    audiences: ["staff", "manager"],
    needs: "chat.moderate",
    component: UnmanagedConversationsScreen,
  },
}
