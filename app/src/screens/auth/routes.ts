export type AuthParams = {
  Welcome: undefined;
  Code: { email: string; resendAfterSeconds: number };
  Onboarding: undefined;
};
