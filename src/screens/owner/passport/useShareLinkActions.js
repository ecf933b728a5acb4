import { formatShareCode } from "@homestamp/domain/shareCode";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useConfirm } from "../../../context/ConfirmContext";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useRevokeShareLinkMutation } from "../../../store/passport/passportApi";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { getErrorMessage } from "../../../utils/errors";
import { splitAddress } from "../../../utils/format";

export function useShareLinkActions(link) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const home = useSelector(selectCurrentHome);
  const [revokeShareLink, { isLoading: isRevoking }] = useRevokeShareLinkMutation();

  function shareLink() {
    const { street } = splitAddress(home.address);
    return sharing.shareText(
      t("passport.links.shareMessage", { street, code: formatShareCode(link.code), url: link.url }),
    );
  }

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t("passport.revoke.title"),
      message: t("passport.revoke.message"),
      confirmLabel: t("passport.revoke.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await revokeShareLink(link.id);
    showToast(error ? getErrorMessage(error) : t("passport.revoke.done"));
  }

  return { shareLink, revokeLink, isRevoking };
}
