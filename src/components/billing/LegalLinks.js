import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { LinkRow } from "../common";

/** Opens the operator's terms of use and privacy policy in the browser. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const openUrl = useOpenUrl();
  const links = Object.entries(legalUrls).map(([page, url]) => ({
    role: "link",
    label: t(`billing.legal.${page}`),
    color: "textSecondary",
    onPress: () => openUrl(url),
  }));
  return <LinkRow links={links} />;
}
