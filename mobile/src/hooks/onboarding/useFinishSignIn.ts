import type { AuthResult } from '../../services/api/generated';
import { completeSignIn } from '../../store/authActions';
import { useCloseScreen } from '../ui/useSystemBack';
import { useApp } from '../useApp';

export function useFinishSignIn(): (result: AuthResult) => Promise<void> {
  const app = useApp();
  const closeScreen = useCloseScreen();
  return async (result) => {
    const isSameUser = app.device.getState().signedInUser?.id === result.user.id;
    await completeSignIn(app, result);
    // Any other sign-in replaces the whole navigator.
    if (isSameUser) closeScreen();
  };
}
