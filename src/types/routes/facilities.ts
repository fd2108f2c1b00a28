import type { TagRead } from '@doorpost/domain';

export type FacilityRoutes = {
  /** Without a tag read, the form reads the tag itself. */
  FacilityForm: { tagRead: TagRead } | undefined;
  FacilityDetail: { facilityId: string };
  EditFacility: { facilityId: string };
  ReplaceTag: { facilityId: string };
  /** For a queued facility that the server has refused. */
  CorrectFacility: { facilityId: string };
};
