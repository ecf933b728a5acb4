import { formatShareCode } from "@homestamp/domain/shareCode";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useServices } from "../../../context/ServicesContext";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useRevokeShareLinkMutation } from "../../../store/passport/passportApi";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { splitAddress } from "../../../utils/format";

export function useShareLinkActions(link) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const home = useSelector(selectCurrentHome);
  const revocation = useConfirmedMutation(useRevokeShareLinkMutation);

  function shareLink() {
    const { street } = splitAddress(home.address);
    return sharing.shareText(
      t("passport.links.shareMessage", { street, code: formatShareCode(link.code), url: link.url }),
    );
  }

  function revokeLink() {
    return revocation.run(link.id, {
      title: t("passport.revoke.title"),
      message: t("passport.revoke.message"),
      confirmLabel: t("passport.revoke.confirm"),
      doneMessage: t("passport.revoke.done"),
      isDestructive: true,
    });
  }

  return { shareLink, revokeLink, isRevoking: revocation.isLoading };
}
