export const calendar = { phases: { current: 'Now' } };
