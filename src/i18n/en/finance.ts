export const finance = { axis: { thousands: '{{value}}k', millions: '{{value}}M' } };
