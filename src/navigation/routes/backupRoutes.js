export const backupRoutes = { screens: [] };
