export const auth = {
  welcome: {
    headline: 'People and gear to get it done',
    subtitle: 'Hire a professional, find work, staff an event or rent equipment.',
    email: 'Email',
    requestCode: 'Get a sign-in code',
    haveCode: 'I already have a code',
  },
  legal: {
    prefix: 'By continuing you accept the',
    conjunction: 'and',
    terms: 'Terms',
    privacy: 'Privacy\u00A0policy',
  },
  code: {
    title: 'Check your email',
    instruction: 'We sent a six-digit code to',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resendIn: 'Send again in %{time}',
    resent: 'A new code is on its way',
    changeEmail: 'Change email',
    signIn: 'Sign in',
  },
  onboarding: {
    progress: 'Step %{position} of %{total}',
    profile: {
      title: 'Tell us about yourself',
      subtitle: 'People see your name and city on your orders, offers and messages.',
    },
    roles: {
      title: 'What brings you here?',
      subtitle: 'Pick all that fit. You can change this later in Settings.',
    },
    push: {
      title: 'Be the first to know',
      subtitle: 'Quick answers win the job. You choose which notifications you get in Settings.',
      allow: 'Allow notifications',
      skip: 'Not now',
      offers: {
        title: 'Offers',
        description: 'When one arrives or yours is accepted',
      },
      messages: {
        title: 'Messages',
        description: 'When someone writes to you',
      },
      bookings: {
        title: 'Bookings and events',
        description: 'Requests, decisions and reminders',
      },
    },
  },
};
