import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isActive`, leaving the screen first awaits `confirmLeave()`. Returns a function that runs
 * a navigation callback without asking.
 */
export function useLeaveGuard(isActive, confirmLeave) {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  usePreventRemove(isActive, async ({ data }) => {
    if (isBypassedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate) {
    isBypassedRef.current = true;
    navigate();
  };
}
