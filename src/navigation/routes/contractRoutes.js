export const contractRoutes = { screens: [] };
