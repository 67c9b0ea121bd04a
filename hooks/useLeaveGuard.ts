import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

export type LeaveGuard = {
  /** True after the athlete tried to leave and until they decide. */
  isLeaveRequested: boolean;
  cancelLeave: () => void;
  /** Lifts the guard and runs `navigate`. */
  leaveScreen: (navigate: () => void) => void;
};

/** While `isGuarded`, intercepts the close button, Android's back button and the iOS swipe. */
export function useLeaveGuard(isGuarded: boolean, onLeaveRequest?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [isLeaveRequested, setIsLeaveRequested] = useState(false);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      return navigation.dispatch(data.action);
    }

    setIsLeaveRequested(true);
    onLeaveRequest?.();
  });

  function leaveScreen(navigate: () => void): void {
    isLeaveAllowedRef.current = true;
    setIsLeaveRequested(false);
    navigate();
  }

  return { isLeaveRequested, cancelLeave: () => setIsLeaveRequested(false), leaveScreen };
}
