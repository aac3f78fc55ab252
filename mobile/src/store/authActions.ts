import type { AuthResult } from '../services/api/generated';
import type { Account } from './account';
import { openAccount, type AppStore } from './appStore';
import { applyServerUser } from './profileActions';

/** Closes the account on this phone. Its partition stays, with any unsent work, for next time. */
export async function signOut(app: AppStore): Promise<void> {
  const { account } = app.runtime.getState();
  // This comes first, so that a renewal in flight cannot store its token after the deletion.
  account?.credentials.setState({ token: null });
  await app.services.tokenStorage.deleteToken();
  app.device.setState({ signedInUser: null });
  app.runtime.setState({ account: null });
  await Promise.all([app.partition.flush(), account?.partition.close()]);
}

export async function completeSignIn(app: AppStore, { user, token }: AuthResult): Promise<void> {
  const { account: current } = app.runtime.getState();
  const isSameUser = current?.profile.getState().user.id === user.id;
  // Signing out first ensures that one user's token is never stored beside another's data.
  if (current && !isSameUser) await signOut(app);
  const account = current && isSameUser ? current : await openAccount(app, user, token);
  await app.services.tokenStorage.setToken(token);
  account.credentials.setState({ token });
  applyServerUser(account, user);
  app.device.setState({ signedInUser: user });
  app.runtime.setState({ account });
  await app.partition.flush();
}

/** Exchanges the token for a new one, so that an active user is never signed out. */
export async function renewToken(account: Account): Promise<void> {
  const { token } = account.credentials.getState();
  if (token === null) return;
  const { data } = await account.api.refreshToken();
  if (account.credentials.getState().token !== token) return;
  account.credentials.setState({ token: data.token });
  await account.services.tokenStorage.setToken(data.token);
}
