export const presentRoutes = { screens: [] };
