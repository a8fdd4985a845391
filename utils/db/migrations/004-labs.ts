export const LABS = ``;
