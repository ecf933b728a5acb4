import { useSelector } from "react-redux";
import { selectIsOnline } from "../store/device/deviceSlice";

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
