export const ImpactFeedbackStyle = { Light: "light" };

export const impactAsync = jest.fn(async () => {});
