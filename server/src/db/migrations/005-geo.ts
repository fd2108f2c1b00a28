export const geo = ``;
