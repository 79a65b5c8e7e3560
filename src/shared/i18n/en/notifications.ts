export const notificationsStrings = {
  title: 'Notifications',
  new: 'New',
  dismiss: 'Dismiss notification',
  bell: {
    unread: 'Notifications, {{count}} unread',
    unreadOrMore: 'Notifications, {{count}} or more unread',
  },
  empty: {
    title: 'No notifications yet',
    body: 'News about your trips, messages and wallet will show up here.',
    action: 'Go back',
  },
};
