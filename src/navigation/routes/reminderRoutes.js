export const reminderRoutes = { screens: [] };
