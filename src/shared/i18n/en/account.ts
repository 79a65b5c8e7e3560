import type {AccountErrorCode} from '@domain/callables/account';

export const accountStrings = {
  profile: {
    summary: '{{role}} · {{campus}}',
    edit: 'Edit name',
    rating: 'Your rating is {{rating}}',
  },
  suspended: {
    title: 'Your account is suspended',
    body: 'You can’t book, drive or withdraw. Contact your campus transport office.',
    reason: 'Reason: {{reason}}',
  },
  name: {
    title: 'Your name',
    hint: 'Use the name on your ID. Others see your first name and last initial.',
  },
  referral: {
    title: 'Your referral code',
    body: 'Friends get 10% off event shuttles with it.',
    copy: 'Copy referral code',
    copied: 'Copied. Paste it to a friend.',
    share: 'Share referral code',
    message: 'Use my Oyenko code {{code}} for 10% off your event shuttle seat.',
  },
  sections: {
    driving: 'Driving',
    support: 'Support',
    office: 'Transport office',
    app: 'App',
    security: 'Sign-in and privacy',
  },
  menu: {
    switchMode: 'Switch to {{mode}}',
    switching: 'Switching…',
    becomeDriver: 'Drive with Oyenko',
    becomeDriverDetail: 'Earn between lectures and keep the whole fare',
    departures: 'Inter-city trips and shuttles',
    balanceRequest: 'Get your balance back',
    admin: 'Administration',
    adminDetail: 'Verification, fares, events and disputes',
  },
  theme: {label: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark'},
  id: {
    title: 'Campus ID',
    add: 'Add your campus ID',
    addDetail: 'Stop paying the {{percent}}% guest surcharge',
    status: {pending: 'In review', verified: 'Verified'},
    notice: {
      none: 'Students and staff pay no guest surcharge, and can apply to drive.',
      pending: 'The transport office is checking your ID. If you mistyped it, correct it here.',
      rejected: 'Guest fares apply until your ID is verified. Correct it and send it again.',
    },
    rejectedTitle: 'We couldn’t verify your ID',
    correct: 'Correct it',
    verifiedTitle: 'Your ID is verified',
    verifiedBody: '{{idNumber}} at {{campus}}. To change it, visit the transport office.',
    sentTitle: 'Your ID is in review',
    sentBody: 'We’ll notify you when the transport office has checked it.',
    submit: 'Send for review',
  },
  application: {
    title: 'Driver application',
    status: {
      pending: 'In review',
      approved: 'Approved',
      rejected: 'Needs changes',
      suspended: 'Suspended',
    },
    intro: 'Tell us about your vehicle. The transport office checks every driver.',
    idTitle: 'Add your campus ID first',
    idBody: 'Only students and staff with a verified ID can drive.',
    idRejectedTitle: 'Correct your ID first',
    idAction: 'Go to campus ID',
    rejectedTitle: 'Your application needs changes',
    type: 'Vehicle type',
    make: 'Make and model',
    makePlaceholder: 'e.g. TVS King',
    makeMissing: 'Enter the make and model.',
    colour: 'Colour',
    colourPlaceholder: 'e.g. Yellow',
    colourMissing: 'Enter the colour.',
    plate: 'Number plate',
    platePlaceholder: {NG: 'e.g. KJA-482XY', GH: 'e.g. GR 1234-21'},
    seats: 'Passenger seats',
    licence: 'Driving licence',
    licenceHint: 'Only you and the transport office can see it.',
    licenceMissing: 'Add a photo of your licence.',
    photo: 'Vehicle photo',
    photoHint: 'Show the whole vehicle and its plate.',
    photoMissing: 'Add a photo of your vehicle.',
    photoIncomplete: 'Wait for this photo to upload.',
    submit: 'Send application',
    checkFields: 'Check the fields marked in red.',
    resubmit: 'Send it again',
    edit: 'Change my application',
    startDriving: 'Start driving',
    vehicleName: '{{colour}} {{make}}',
    state: {
      pending: {
        title: 'Your application is in review',
        body: 'We’ll notify you once it has been checked.',
      },
      approved: {
        title: 'You’re approved to drive',
        body: 'Go online in Driver mode to get requests.',
      },
      idNotVerified: {
        title: 'Your ID must be verified',
        body: 'Your vehicle is approved. You can drive once your campus ID is verified.',
      },
      suspended: {
        title: 'You can’t drive for now',
        body: 'The transport office has suspended you. Contact them to be reinstated.',
      },
    },
  },
  help: {
    title: 'Help',
    security: 'Call campus security',
    questions: 'Common questions',
    topics: {
      escrow: {
        question: 'Why is my money “held”?',
        answer:
          'When you book with your wallet, the fare is set aside. The driver gets it when your trip ends. If no driver accepts within 5 minutes, it all comes back.',
      },
      pin: {
        question: 'What is my PIN for?',
        answer:
          'It proves that you were picked up. Say it only once you are in the vehicle, and never send it in chat.',
      },
      cancel: {
        question: 'What does it cost to cancel?',
        answer:
          'Nothing before a driver accepts. After that, a wallet trip costs up to {{fee}}, unless the driver hasn’t arrived after 10 minutes. We show the amount before you confirm.',
      },
      topup: {
        question: 'My top-up hasn’t arrived',
        answer:
          'We keep checking with the payment provider, and credit your wallet as soon as they confirm. If it takes too long, open the top-up in Wallet and tap Report a problem.',
      },
      surcharge: {
        question: 'Why do I pay a guest surcharge?',
        answer:
          'Guests pay {{percent}}% more. So does anyone whose ID was rejected, until it is verified. You can add or correct your ID in Account.',
      },
      report: {
        question: 'How do I report a problem?',
        answer:
          'Open the trip, ticket or transaction within 7 days and tap Report a problem. The other person never sees what you write.',
      },
      lostPhone: {
        question: 'I lost my phone',
        answer:
          'Sign in on another phone, open Account and tap Sign out other devices. The lost phone can then no longer book or move your money.',
      },
    },
  },
  about: {
    title: 'About Oyenko',
    version: 'Version {{version}}',
    story: 'From Yoruba “oya” and Twi “yɛnkɔ”: let’s go.',
    credits: 'Data credits',
    landmarks: 'Campus landmarks',
    landmarksCredit: '© OpenStreetMap contributors (ODbL)',
    icons: 'Icons',
    iconsCredit: 'Material Design Icons by Pictogrammers (Apache 2.0)',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    confirm: 'Yes, sign out',
    confirmLoss: 'Sign out anyway',
    unsentSteps:
      'Your trip updates haven’t been sent yet. Signing out deletes them, and you may not be paid. Wait for signal first.',
    queuedMessages: 'You have messages waiting to send. Signing out deletes them.',
    body: 'Your wallet and trips stay in your account. You’ll need a new code to sign in.',
  },
  otherDevices: {
    label: 'Sign out other devices',
    detail: 'If you lost a phone',
    done: 'Done. Only this phone is signed in.',
    title: 'Sign out other devices?',
    body: 'Any other phone will no longer be able to book or move your money. You stay signed in here.',
    confirm: 'Sign them out',
  },
  deletion: {
    title: 'Delete account',
    erasedTitle: 'What we erase',
    erased:
      'Your name, phone number or e-mail, ID, vehicle, photos, messages, comments and bank details.',
    keptTitle: 'What stays',
    kept: 'Records of trips and payments, without your name, because other people’s wallets depend on them.',
    blockedTitle: 'First, these must be settled',
    blockedReason: 'Settle the items above first.',
    ready: 'Nothing is open and your wallet is empty, so you won’t lose any money.',
    blocker: {
      trip: {title: 'You have a trip in progress', detail: 'Finish or cancel it.'},
      seat: {title: 'You have an open seat booking or trip', detail: 'Complete or cancel it.'},
      dispute: {title: 'A case is in review', detail: 'Wait for the transport office to decide.'},
      hold: {
        title: 'Some of your money is held',
        detail: 'It is freed when its trip or case ends.',
      },
      topup: {title: 'A top-up is pending', detail: 'Wait for it to arrive or expire.'},
      withdrawal: {title: 'A withdrawal is pending', detail: 'Wait for your bank to confirm it.'},
      debt: {title: 'Your wallet owes money', detail: 'Top up to clear it.'},
      balance: {title: 'There is money in your wallet', detail: 'Ask for your balance back.'},
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmBody: 'This can’t be undone. You’ll be signed out on every phone.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
  },
};

export const accountErrorStrings: Record<AccountErrorCode, string> = {
  idAlreadyVerified: 'Your ID is already verified. To change it, visit the transport office.',
  idRequiredToApply: 'Add or correct your campus ID before you apply.',
  applicationAlreadyApproved: 'Your application has already been approved.',
  invalidPlate: 'Enter the letters and digits on your number plate.',
  accountDeletionBlocked: 'Something is still open on your account, so we haven’t deleted it.',
};
