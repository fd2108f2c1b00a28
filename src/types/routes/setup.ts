export type SetupRoutes = {};
