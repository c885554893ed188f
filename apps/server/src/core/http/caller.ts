import type { User } from '@fault-tracker/contract';

/** The signed-in user of a request, as the database has them right now. */
export interface Caller extends Omit<User, 'pushTokens'> {
  sessionId: string;
}

export interface FeedCaller {
  /** The feed key's. */
  id: string;
  orgId: string;
}

/** Each method throws the problem that refuses a credential. */
export interface Authenticator {
  user(accessToken: string): Promise<Caller>;
  feed(key: string): Promise<FeedCaller>;
}
