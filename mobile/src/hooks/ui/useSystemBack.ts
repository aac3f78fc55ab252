import { useNavigation, usePreventRemove } from '@react-navigation/native';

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
