import type { Routes } from '../http/routes';

export const facilityRoutes: Routes = async () => {};
