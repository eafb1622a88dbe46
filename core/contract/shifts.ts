export const shiftRoutes = {}
