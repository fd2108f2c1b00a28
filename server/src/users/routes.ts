import type { Routes } from '../http/routes';

export const userRoutes: Routes = async () => {};
