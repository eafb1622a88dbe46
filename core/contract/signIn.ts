export const signInRoutes = {}
