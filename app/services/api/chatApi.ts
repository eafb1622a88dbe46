import { chatRoutes } from "@core/contract/chat"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

const CHATS = ["conversations"] as const
/** A return to the organisation or a change of role alters who is in a conversation. */
const CHATS_AND_PEOPLE = ["conversations", "members"] as const

/** Messages are not here: they are kept by `seq`, in the threads slice. */
export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    conversationPages: pagedEndpoint(build, chatRoutes.listConversations, CHATS),
    readConversation: queryEndpoint(build, chatRoutes.readConversation, CHATS_AND_PEOPLE),
    participantPages: pagedEndpoint(build, chatRoutes.listParticipants, CHATS_AND_PEOPLE),
    createConversation: mutationEndpoint(build, chatRoutes.createConversation, CHATS),
    openManagersConversation: mutationEndpoint(build, chatRoutes.openManagersConversation, CHATS),
    openMemberConversation: mutationEndpoint(build, chatRoutes.openMemberConversation, CHATS),
    openCrewConversation: mutationEndpoint(build, chatRoutes.openCrewConversation, CHATS),
    takeOverConversation: mutationEndpoint(build, chatRoutes.takeOverConversation, CHATS),
    leaveConversation: mutationEndpoint(build, chatRoutes.leaveConversation, CHATS),
    muteConversation: mutationEndpoint(build, chatRoutes.muteConversation, CHATS),
    hideSender: mutationEndpoint(build, chatRoutes.hideSender, CHATS),
    resolveMessageReport: mutationEndpoint(build, chatRoutes.resolveMessageReport, CHATS),
    eraseMessage: mutationEndpoint(build, chatRoutes.eraseMessage, []),
    reportMessage: mutationEndpoint(build, chatRoutes.reportMessage, []),
    unmanagedPages: pagedEndpoint(build, chatRoutes.listUnmanagedConversations, CHATS_AND_PEOPLE),
    reportPages: pagedEndpoint(build, chatRoutes.listMessageReports, CHATS, { saved: false }),
    editConversation: mutationEndpoint(build, chatRoutes.editConversation, CHATS),
  }),
})

export const {
  useConversationPagesInfiniteQuery,
  useReadConversationQuery,
  useParticipantPagesInfiniteQuery,
  useCreateConversationMutation,
  useOpenManagersConversationMutation,
  useOpenMemberConversationMutation,
  useOpenCrewConversationMutation,
  useTakeOverConversationMutation,
  useLeaveConversationMutation,
  useMuteConversationMutation,
  useHideSenderMutation,
  useResolveMessageReportMutation,
  useEraseMessageMutation,
  useReportMessageMutation,
  useUnmanagedPagesInfiniteQuery,
  useReportPagesInfiniteQuery,
  useEditConversationMutation,
} = chatApi
