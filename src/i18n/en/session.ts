export const session = {
  tenantEntry: {
    title: 'From shift to payment, all in line.',
    message: 'Hours, shifts, service orders and finance for your field team.',
    field: 'Company domain or code',
    placeholder: 'yourcompany.com',
    submit: 'Continue',
  },
  signIn: {
    title: 'Sign in to {{name}}',
    email: 'Email',
    password: 'Password',
    submit: 'Sign in',
    expired: 'Your session expired. Sign in again; your entries are still saved.',
  },
};
