export const measureRoutes = { screens: [] };
