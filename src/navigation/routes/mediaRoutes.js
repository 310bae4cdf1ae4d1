export const mediaRoutes = { screens: [] };
