export const privacy = {
  personalData: 'My data',
  download: {
    title: 'A copy of what is yours',
    text_one: 'Your account and everything linked to you at {{company}}, in one file.',
    text_other:
      'Your account and everything linked to you at your {{count}} companies, in one file.',
    password: 'Your password',
    fileName: 'my-prumo-data',
    action: 'Download my data',
  },
  effects: {
    title: 'How deletion works',
    erased: {
      title: 'What is erased',
      text: 'In all your companies: name, email, password, sessions, Pix key, check-in locations, notes, comments, notifications, assistant history and future shifts.',
    },
    kept: {
      title: 'What stays',
      text: 'Hours and amounts, under “Removed user”. The company can first export your time and payment records, which it has to keep.',
    },
    deadline: {
      title: 'When',
      text: 'You have 7 days to withdraw. After that it is final, and it is done within 15 days of the request. No admin can block it.',
    },
  },
  request: {
    open: 'Request data deletion',
    title: 'Delete my data',
    submit: 'Confirm request',
    sent: 'Deletion request sent',
    password: 'Confirm with your password',
    onlyAdmin:
      'You are the only admin of {{companies}}. Name another admin, or confirm the closure.',
    nameSuccessor: 'Name an admin',
    closeCompany: 'Close the company',
    closeCompanyHint: 'The whole team loses access when your data is deleted.',
  },
  anonymization: {
    title: 'Delete personal data',
    message:
      'Use this when the person asks. They have no account, so you file the request. Their name, email, notes and future shifts are erased; hours and amounts stay.',
    exportFirst: 'First, export the records that the company has to keep and pay any unpaid work.',
    warning: 'The deletion is immediate and cannot be undone.',
    submit: 'Delete now',
    done: 'Data deleted',
  },
  own: {
    status: 'Deletion requested',
    dueOn: 'Your data will be deleted by',
    withdrawableUntil: 'You can withdraw until {{instant}}. Download your data before then.',
    withdraw: 'Withdraw request',
    withdrawn: 'Request withdrawn',
  },
  requests: {
    title: 'Data deletion',
    notice:
      'Deletion runs by itself, 7 days after the request. Hours and amounts stay, without the name.',
    open: { title: 'In progress', subtitle: 'Requested {{instant}}' },
    completed: { title: 'Done', subtitle: 'Deleted {{instant}}' },
    exportBy:
      'By {{instant}}, export the records that the company has to keep and pay any unpaid work.',
    records: { time: 'Time entries', payment: 'Payouts' },
    empty: {
      title: 'No deletion requests',
      message:
        'When someone asks in their Profile, you are notified and can export their records here.',
    },
  },
  policy: {
    title: 'Privacy',
    headline: 'Only what the work needs',
    summary:
      'The company you work for uses Prumo to plan, approve and pay for work, and is the controller of your data (LGPD). The app has no ads and no usage tracking.',
    sections: {
      collected: 'What is stored, and for how long',
      shared: 'Who has access',
      rights: 'Your rights',
    },
    topics: {
      account: {
        title: 'Account',
        text: 'Name, email, language and your password, stored irreversibly. Until you request deletion.',
      },
      work: {
        title: 'Work',
        text: 'Time entries, shifts, orders, comments and stock requests. On deletion, notes and comments are erased; hours and amounts stay, without your name.',
      },
      location: {
        title: 'Location',
        text: 'One point per time entry, only with your permission and while the form is open. Never in the background. Until you request deletion.',
      },
      payment: {
        title: 'Payment',
        text: 'Your hourly and daily rates and your payouts stay with the company. Your Pix key stays until you remove it.',
      },
      devices: {
        title: 'Devices',
        text: 'The device’s name and notification address, until you sign out or go 30 days without using it. The phone keeps the last screens until you sign out, and unsent records until they are sent.',
      },
      assistant: {
        title: 'Assistant',
        text: 'Your questions and the answers, for 90 days or until you clear them. They are processed on Prumo’s server, with no outside service.',
      },
      imports: {
        title: 'Imported spreadsheets',
        text: 'The file is not stored. Rows with errors stay for 7 days.',
      },
      activity: {
        title: 'Activity',
        text: 'Who changed what, your notifications and the announcements you read. On deletion only the change history stays, without your personal data.',
      },
      company: {
        title: 'Your company',
        text: 'Admins and office staff see your time entries, with value and location. Only admins see your Pix key and payouts. Colleagues on an order see your name and comments. Other companies see nothing.',
      },
      maps: {
        title: 'Google Maps',
        text: 'When a map opens, Google receives the area shown and technical data about the device, such as its IP address.',
      },
      crashes: {
        title: 'Firebase Crashlytics',
        text: 'If the app fails, Google receives a technical report with the device model and an installation identifier, without your name, email or records.',
      },
      access: {
        title: 'See and correct',
        text: 'Download everything in Profile › My data. You change your name and Pix key in Profile.',
      },
      deletion: {
        title: 'Delete',
        text: 'Ask in Profile › My data; it is done within 15 days. If you no longer have access, contact the company.',
      },
    },
  },
};
