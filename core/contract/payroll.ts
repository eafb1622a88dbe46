export const payrollRoutes = {}
