import type { Routes } from '../http/routes';

export const billingRoutes: Routes = async () => {};
