export const timesheetRoutes = {}
