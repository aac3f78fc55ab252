import type { SocialSignIn } from '../../services/api/generated/types.gen';

/** A verified social sign-in that the server accepts only together with an email code. */
export interface PendingLink {
  request: SocialSignIn;
  providerName: string;
  /** Empty when the provider gave no address. */
  email: string;
}
