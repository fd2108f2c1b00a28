export const billing = ``;
