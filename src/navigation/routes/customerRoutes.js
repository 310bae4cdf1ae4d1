export const customerRoutes = { screens: [] };
