export const map = {
  land: '#EDF0F2',
} as const;
