import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { LinkRow } from "../common";

/** A row of `leadingLinks`, then the operator's terms of use and privacy policy. */
export function LegalLinks({ leadingLinks = [] }) {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const openUrl = useOpenUrl();
  const links = Object.entries(legalUrls).map(([page, url]) => ({
    role: "link",
    label: t(`billing.legal.${page}`),
    onPress: () => openUrl(url),
  }));
  return <LinkRow links={[...leadingLinks, ...links]} />;
}
