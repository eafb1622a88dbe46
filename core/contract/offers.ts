export const offerRoutes = {}
