import type {ChatErrorCode} from '@domain/callables/chat';

export const chatStrings = {
  title: 'Chat',
  you: 'You',
  delete: 'Delete',
  offline: 'You’re offline. Messages will send later.',
  loadFailed: 'We couldn’t load your messages.',
  typing: '{{name}} is typing…',
  newMessages_one: '{{count}} new message',
  newMessages_other: '{{count}} new messages',
  jumpToLatest: 'Latest messages',
  closesAt: 'Trip ended. Chat closes: {{time}}',
  status: {queued: 'Queued', sent: 'Sent', read: 'Read', refused: 'Not sent'},
  introduction: {
    customer: {
      ride: '{{name}} accepted your ride',
      delivery: '{{name}} accepted your delivery',
      seat: 'You booked a seat with {{name}}',
    },
    driver: {
      ride: 'You accepted {{name}}’s ride',
      delivery: 'You accepted {{name}}’s delivery',
      seat: '{{name}} booked a seat',
    },
  },
  empty: {
    open: {
      title: 'No messages yet',
      body: 'Send a message, a photo or your location. Phone numbers stay private.',
    },
    closed: {title: 'No messages', body: 'Nothing was sent in this chat.'},
    offline: {
      title: 'You can still write',
      body: 'We’ll send it, and load earlier messages, when your connection is back.',
    },
  },
  readOnly: {
    title: 'This chat is read-only',
    expired: 'Chats close 24 hours after the trip ends.',
    counterpartLeft: 'The other person is no longer on this trip.',
  },
  unavailable: {
    title: 'This chat is no longer available',
    body: 'Only the people on a trip can open its chat.',
    action: 'Go back',
  },
  menu: {
    title: 'Chat options',
    view: {ride: 'View ride', delivery: 'View delivery', seat: 'View ticket'},
    privacy:
      'Phone numbers stay private. The transport office reads this chat only to review a problem with the trip.',
  },
  composer: {
    label: 'Message',
    placeholder: 'Message {{name}}',
    send: 'Send message',
    remaining_one: '{{count}} character left',
    remaining_other: '{{count}} characters left',
    photoReady: 'Photo ready to send',
    photoHint: 'Add a message if you like.',
    removePhoto: 'Remove photo',
    notSaved: 'Your phone couldn’t save this message. Free up some space and try again.',
  },
  tray: {
    open: 'Attach',
    close: 'Close attachments',
    photo: 'Send a photo',
    location: 'Share my location',
    locating: 'Finding you…',
  },
  photo: {own: 'Your photo', received: 'Photo from {{name}}', cancel: 'Cancel sending this photo'},
  location: {
    title: 'Shared location',
    near: 'Near {{landmarkName}}',
    open: '{{sender}}: {{title}}. Open map',
    directions: 'Get directions',
    problem: {
      denied: 'Allow location access to share where you are.',
      blocked: 'Location access is off for Oyenko. Turn it on in Settings.',
      noPosition: 'We couldn’t find you. Check that location is switched on, then try again.',
    },
  },
  quickReplies: {
    here: 'I’m here',
    comingNow: 'Coming now',
    pleaseWait: 'Please wait',
    whereAreYou: 'Where are you?',
    onMyWay: 'On my way',
    runningLate: 'Running a little late',
    thankYou: 'Thank you',
    okay: 'Okay',
  },
};

export const chatErrorStrings: Record<ChatErrorCode, string> = {
  conversationClosed: 'This chat closed before the message could be sent.',
};
