export const notifications = {
  title: 'Notifications',
  bell_one: 'Notifications, {{count}} unread',
  bell_other: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAll: 'Mark all as read',
  markedAll: 'All marked as read',
  filters: {
    all: 'All',
    unread: 'Unread',
  },
  empty: {
    all: {
      title: 'No notifications',
      message: 'Approvals, shifts, service orders and announcements appear here.',
    },
    unread: {
      title: 'All caught up',
      message: 'You have read every notification.',
    },
  },
  permission: {
    undetermined: {
      title: 'Get alerts on this phone',
      message: 'See what’s new right away, anywhere in Prumo.',
      action: 'Turn on alerts',
    },
    blocked: {
      title: 'Alerts are blocked on this phone',
      message: 'Notifications still arrive in the app’s list.',
      action: 'Open phone settings',
    },
  },
  settings: {
    title: 'Notification settings',
    kinds: 'Alert me about',
    mutedHint: 'What you turn off stays in the list, with no alert and no count on the bell.',
    device: 'On this phone',
    timer: 'Timer reminder',
    timerHint: 'Warns when it runs too long',
  },
  kinds: {
    approval_pending: {
      label: 'Pending approvals',
      hint: 'Hours and requests awaiting a decision',
    },
    order_update: {
      label: 'Service orders',
      hint: 'Assignments, progress and comments',
    },
    announcement: {
      label: 'Announcements',
      hint: 'Company notices',
    },
    event: {
      label: 'Other events',
      hint: 'Hours, shifts, payouts and stock',
    },
  },
};
