import type {SignInErrorCode} from '@domain/callables/signIn';

export const signInStrings = {
  taglineStart: 'Gate to lecture,',
  taglineEnd: 'no queue.',
  title: 'Sign in or join',
  subtitle: 'We’ll send you a 6-digit code.',
  channelLabel: 'Sign in with',
  channel: {phone: 'Phone', email: 'E-mail'},
  addressLabel: {phone: 'Phone number', email: 'E-mail address'},
  phonePlaceholder: {NG: '802 123 4567', GH: '24 123 4567'},
  emailPlaceholder: 'you@example.com',
  country: {NG: 'Nigeria', GH: 'Ghana'},
  chooseCountry: 'Country code',
  countryButton: 'Country code {{dialCode}}',
  sendCode: 'Send code',
  privacy: 'Drivers never see your number.',
  code: {
    title: 'Enter your code',
    sentTo: 'We sent it to {{address}}. It works for 10 minutes.',
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'We sent you a new code.',
  },
  onboarding: {
    title: 'Set up your account',
    subtitle: 'It takes a minute, and then you can book.',
    name: 'Full name',
    nameHint: 'Drivers see your first name and last initial.',
    nameMissing: 'Enter your name.',
    campus: 'Campus',
    campusMissing: 'Choose your campus.',
    role: 'You are',
    idLabel: {student: 'Matric number', staff: 'Staff ID'},
    idHint: 'You can book while the transport office checks it.',
    idMissing: {student: 'Enter your matric number.', staff: 'Enter your staff ID.'},
    idInvalid: {
      student: 'That doesn’t look like a {{campus}} matric number. Example: {{example}}',
      staff: 'That doesn’t look like a {{campus}} staff ID. Copy it from your ID card.',
    },
    guestNotice:
      'Guests need no ID, and pay a {{percent}}% surcharge that we show before you book.',
    submit: 'Create account',
    signOut: 'Use a different number or e-mail',
  },
};

export const signInErrorStrings: Record<SignInErrorCode, string> = {
  invalidPhone: 'Enter a Nigerian or Ghanaian mobile number.',
  invalidEmail: 'Enter an e-mail address like you@example.com.',
  codeNotSent: 'We couldn’t send your code. Please try again.',
  codeWrongOrExpired: 'Code wrong or expired. Check it, or send a new one.',
  invalidIdNumber: 'That ID doesn’t match your campus’s format.',
};
