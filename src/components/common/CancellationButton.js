import { useTranslation } from "react-i18next";
import { Button } from "./Button";

/**
 * Cancels, declines or withdraws the row `id` after a confirmation.
 * @param props.mutation the result of `useConfirmedMutation`
 * @param {string} props.textKey a locale object with `action`, `title`, `message`, `confirm` and `done`
 */
export function CancellationButton({ id, mutation, textKey }) {
  const { t } = useTranslation();
  const dialog = {
    title: t(`${textKey}.title`),
    message: t(`${textKey}.message`),
    confirmLabel: t(`${textKey}.confirm`),
    cancelLabel: t("common.keep"),
    doneMessage: t(`${textKey}.done`),
    isDestructive: true,
  };
  return (
    <Button
      variant="dangerText"
      label={t(`${textKey}.action`)}
      loading={mutation.isLoading}
      onPress={() => mutation.run(id, dialog)}
    />
  );
}
