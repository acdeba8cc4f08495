export const profile = {
  title: 'Profile',
  notifications: 'Notifications',
  pixKey: 'Pix key',
  personalData: 'My data',
  privacy: 'Privacy',
  theme: 'Theme',
  themes: {
    system: 'System',
    dark: 'Dark',
    light: 'Light',
  },
  language: 'Language',
  languages: {
    'pt-BR': 'Português',
    en: 'English',
  },
  name: {
    title: 'Change name',
    hint: 'This is how the {{company}} team sees you.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    notice: 'The password applies to all your companies. Your other devices will be signed out.',
  },
  devices: {
    title: 'Signed-in devices',
    message: 'Don’t recognize one? Sign it out and change your password.',
    unnamed: 'Unnamed device',
    current: 'This device',
    lastUsed: 'Used on {{instant}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage: 'That device will need your password to sign in again.',
    signedOut: 'Device signed out',
  },
  companies: {
    title: 'Switch company',
    current: 'Current',
    message:
      'Do you work for another company that uses Prumo? Ask for an invitation to this same email.',
  },
  about: {
    title: 'About',
    version: 'Version',
    companyCode: 'Company code',
    server: 'Server',
    notice:
      'Prumo records hours for management and billing. It is not a certified punch clock (Portaria MTP 671/2021), and its invoices are not tax documents.',
  },
  help: {
    title: 'Help',
    offline: {
      question: 'Can I log hours with no signal?',
      answer:
        'Yes. The entry is saved on the phone and sent when the connection returns, with the app open. If it is refused, it appears in Hours with the reason, for you to correct.',
    },
    dailyRate: {
      question: 'When does the daily rate apply?',
      answer:
        'From 6 worked hours, once a day, if you have a daily rate. You can change the kind before saving.',
    },
    nightWork: {
      question: 'What if the work runs past midnight?',
      answer:
        'Enter the start and the end as usual, and confirm that it ended the next day. The hours count on the start date.',
    },
    correction: {
      question: 'How do I correct an entry?',
      answer:
        'Open it in Hours and edit it, while it is pending or rejected. Once it is approved, only an admin can reopen it.',
    },
    location: {
      question: 'Does the app track my location?',
      answer:
        'No. With your permission, it is read only while the entry form is open. Without permission, the entry is saved with no location.',
    },
    lostPhone: {
      question: 'I lost my phone. What now?',
      answer:
        'Sign in on another device and change your password in Profile. Every other device is signed out at once.',
    },
    invitation: {
      question: 'The invitation did not arrive. What now?',
      answer:
        'Ask the person to check their spam. In More › People, you can correct the email or resend the invitation. Only the newest code works.',
    },
    rates: {
      question: 'How do I change someone’s rates?',
      answer:
        'Open the person, change the rates and choose the start date. Pending entries from that date are re-priced; approved ones do not change.',
    },
    deactivation: {
      question: 'Someone left the company. What now?',
      answer:
        'Open the person and choose Deactivate. The app shows their shifts, orders and unpaid work before it ends their access.',
    },
    deletion: {
      question: 'Someone wants their data deleted. What now?',
      answer:
        'People with an account ask in Profile › My data. If the person never accepted the invitation, open their record and choose Delete personal data. If they have an account and were deactivated, contact Prumo support.',
    },
  },
};
