export const invoiceRoutes = { screens: [] };
