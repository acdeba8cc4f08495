export const finance = { axis: { thousands: '{{value}} mil', millions: '{{value}} mi' } };
