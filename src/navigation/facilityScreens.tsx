export const facilityScreens = <></>;
