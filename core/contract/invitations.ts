export const invitationRoutes = {}
