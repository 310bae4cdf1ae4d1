export const documentRoutes = { screens: [] };
