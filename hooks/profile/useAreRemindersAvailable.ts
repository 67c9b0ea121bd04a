import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { isPermissionRefused } from "../../utils/permission";
import { useAppStateListener } from "../useAppStateListener";

/** False while notifications are denied. That can change on the reminder screen and in the system settings. */
export function useAreRemindersAvailable(): boolean {
  const { reminderScheduler } = useServices();
  const [areAvailable, setAreAvailable] = useState(false);

  const readPermission = useCallback(() => {
    void reminderScheduler.getPermission().then((state) => setAreAvailable(!isPermissionRefused(state)));
  }, [reminderScheduler]);

  useFocusEffect(readPermission);
  useAppStateListener("active", readPermission);

  return areAvailable;
}
