export const INTAKE = ``;
