export const estimateRoutes = { screens: [] };
