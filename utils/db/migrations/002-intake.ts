export const INTAKE = `
CREATE INDEX images_awaiting_thumbnail ON images (seq) WHERE thumb_state = 'due'
`;
