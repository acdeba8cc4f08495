export const company = {
  title: 'Company settings',
  preview: {
    label: 'Preview of the brand in the dark and light themes',
    button: 'Log work',
  },
  fields: {
    name: 'Company name',
    color: 'Primary colour',
    colorCode: 'Colour code',
    colorInvalid: 'Enter a colour such as {{example}}.',
    domain: 'Domain',
    domainHint:
      'Your team signs in with the domain or with the code “{{code}}”, which never changes.',
    timeZone: 'Time zone',
    timeZoneHint: 'Sets “today” for the calendar and for due dates.',
  },
  colors: {
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    yellow: 'Yellow',
    orange: 'Orange',
    red: 'Red',
    purple: 'Purple',
  },
  timeZones: {
    'America/Sao_Paulo': 'Brasília (UTC−3)',
    'America/Manaus': 'Manaus (UTC−4)',
    'America/Cuiaba': 'Cuiabá (UTC−4)',
    'America/Rio_Branco': 'Rio Branco (UTC−5)',
    'America/Noronha': 'Fernando de Noronha (UTC−2)',
  },
  logo: {
    label: 'Logo',
    hint: 'PNG, JPEG or WebP up to 2 MB. It is saved at once.',
    choose: 'Choose image',
    remove: 'Remove',
    removeTitle: 'Remove the logo?',
    removeMessage: 'The app will show the company’s initials.',
    saved: 'Logo saved',
    tooLarge: 'The logo is over the limit of 2 MB.',
  },
  setup: {
    title: 'First steps',
    progress: '{{doneCount}} of {{stepCount}} done',
    dismiss: 'Hide',
    has_branding: {
      title: 'Apply your brand',
      message: 'The company’s logo and colour',
      done: 'Brand applied',
    },
    has_people: {
      title: 'Invite your team',
      message: 'With hourly and daily rates',
      done: 'Team invited',
    },
    has_contract: {
      title: 'Add a contract',
      message: 'To follow its budget',
      done: 'Contract added',
    },
    has_location: {
      title: 'Add a location',
      message: 'To book shifts there',
      done: 'Location added',
    },
  },
};
