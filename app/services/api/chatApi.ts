import { chatRoutes } from "@core/contract/chat"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

const CHATS = ["conversations"] as const

/** Messages are not here: they are kept by `seq`, in the threads slice. */
export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    conversationPages: pagedEndpoint(build, chatRoutes.listConversations, CHATS),
    readConversation: queryEndpoint(build, chatRoutes.readConversation, CHATS),
    participantPages: pagedEndpoint(build, chatRoutes.listParticipants, CHATS),
    createConversation: mutationEndpoint(build, chatRoutes.createConversation, CHATS),
    openManagersLine: mutationEndpoint(build, chatRoutes.openManagersLine, CHATS),
    editConversation: mutationEndpoint(build, chatRoutes.editConversation, CHATS),
  }),
})

export const {
  useConversationPagesInfiniteQuery,
  useReadConversationQuery,
  useParticipantPagesInfiniteQuery,
  useCreateConversationMutation,
  useOpenManagersLineMutation,
  useEditConversationMutation,
} = chatApi
