export const announcements = {
  title: 'Announcements',
  detailTitle: 'Announcement',
  new: 'New',
  readBy: 'Read by {{readCount}} of {{total}}',
  receipts: {
    read: 'Read',
    unread: 'Not read yet',
  },
  fields: {
    title: 'Title',
    body: 'Message',
  },
  create: {
    title: 'New announcement',
    submit: 'Publish',
    done: 'Announcement published',
    notice: 'The whole team is notified, and you see who has read it.',
  },
  edit: {
    title: 'Edit announcement',
    submit: 'Save',
    done: 'Announcement saved',
    notice: 'The team is not notified again, and the read receipts are kept.',
  },
  delete: {
    title: 'Delete the announcement?',
    message: 'It disappears for the whole team, with the record of who read it.',
    done: 'Announcement deleted',
  },
  empty: {
    title: 'No announcements',
    author: 'Tell the whole team at once and see who has read it.',
    reader: 'The company’s notices appear here.',
  },
};
