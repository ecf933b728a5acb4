import { useDispatch } from "react-redux";

import { useServices } from "../../../context/ServicesContext";
import { remindersChanged } from "../../../store/settings/settingsSlice";

/** Returns `enableReminders()`, which asks for the permission and resolves to whether it is granted. */
export function useEnableReminders() {
  const dispatch = useDispatch();
  const { reminders } = useServices();

  return async function enableReminders() {
    const isGranted = await reminders.requestPermission();
    dispatch(remindersChanged({ isEnabled: isGranted, wasOffered: true }));
    return isGranted;
  };
}
