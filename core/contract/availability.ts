export const availabilityRoutes = {}
