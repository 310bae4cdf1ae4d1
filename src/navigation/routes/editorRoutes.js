export const editorRoutes = { screens: [] };
