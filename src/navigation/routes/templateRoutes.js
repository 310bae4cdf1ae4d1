export const templateRoutes = { screens: [] };
