import { CommonActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';

/** The navigation actions of Android's back button and of iOS's swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` instead of closing the screen, for a later step within one screen. */
export function useSystemBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}

/** Returns a function that closes the screen, where `useSystemBack` would intercept `goBack`. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
