import type { Routes } from '../http/routes';

export const geoRoutes: Routes = async () => {};
