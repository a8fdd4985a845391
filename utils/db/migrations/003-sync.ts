export const SYNC = ``;
