export const reportRoutes = { screens: [] };
