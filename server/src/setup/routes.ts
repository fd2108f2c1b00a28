import type { Routes } from '../http/routes';

export const setupRoutes: Routes = async () => {};
