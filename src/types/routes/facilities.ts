import type { TagRead } from '@doorpost/domain';

export type FacilityRoutes = {
  /** Without a tag read, the form reads the tag itself. */
  FacilityForm: { tagRead: TagRead } | undefined;
};
