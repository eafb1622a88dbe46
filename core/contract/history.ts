export const historyRoutes = {}
