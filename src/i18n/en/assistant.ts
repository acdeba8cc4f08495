export const assistant = {
  title: 'Assistant',
  placeholder: 'Ask about your work',
  send: 'Send question',
  waiting: 'Looking it up',
  empty: {
    title: 'Ask in your own words',
    message:
      'Hours, shifts, orders and stock. I only read what your role may see, and I never change anything.',
  },
  clear: {
    action: 'Clear conversation',
    title: 'Clear the conversation?',
    message: 'Your questions and answers will be deleted.',
    done: 'Conversation cleared',
  },
};
