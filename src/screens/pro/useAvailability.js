import { useToast } from "../../context/ToastContext";
import { useSaveProProfileMutation } from "../../store/pros/prosApi";
import { getErrorMessage } from "../../utils/errors";

/** The "accepting jobs" switch. It shows the new value while that is being saved. */
export function useAvailability(profile) {
  const showToast = useToast();
  const [saveProfile, { isLoading, originalArgs }] = useSaveProProfileMutation();

  async function setIsAcceptingJobs(isAcceptingJobs) {
    const { error } = await saveProfile({ ...profile, isAcceptingJobs });
    if (error) showToast(getErrorMessage(error));
  }

  const { isAcceptingJobs } = isLoading ? originalArgs : profile;
  return { isAcceptingJobs, setIsAcceptingJobs };
}
