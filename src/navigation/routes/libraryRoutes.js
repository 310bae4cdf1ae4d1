export const libraryRoutes = { screens: [] };
