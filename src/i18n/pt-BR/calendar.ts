export const calendar = { phases: { current: 'Agora' } };
