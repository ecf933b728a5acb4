import { useConfirm } from "../context/ConfirmContext";
import { useToast } from "../context/ToastContext";
import { getErrorMessage } from "../utils/errors";

/**
 * Wraps an RTK Query mutation hook: `run(argument, dialog)` asks first, and then shows
 * any `dialog.doneMessage` or the cause of the failure. It resolves to whether it succeeded.
 */
export function useConfirmedMutation(useMutation) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [mutate, { isLoading }] = useMutation();

  async function run(argument, { doneMessage, ...dialog }) {
    if (!(await confirm(dialog))) return false;
    const { error } = await mutate(argument);
    const message = error ? getErrorMessage(error) : doneMessage;
    if (message) showToast(message);
    return !error;
  }

  return { run, isLoading };
}
