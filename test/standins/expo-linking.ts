export const createURL = (path: string) => `microscope:/${path}`;

export const openSettings = jest.fn(async () => {});
