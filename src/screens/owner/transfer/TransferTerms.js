import { useTranslation } from "react-i18next";
import { ListCard, ListRow, SectionHeader } from "../../../components/common";

const ICONS_BY_TERM = {
  record: "home-export-outline",
  proof: "check-decagram-outline",
  account: "account-lock-outline",
};

/** What a transfer means for the given `side`, "seller" or "buyer". */
export function TransferTerms({ side }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`transfers.terms.${side}.title`)} />
      <ListCard>
        {Object.entries(ICONS_BY_TERM).map(([term, icon]) => (
          <ListRow
            key={term}
            icon={icon}
            title={t(`transfers.terms.${side}.${term}`)}
            subtitle={t(`transfers.terms.${side}.${term}Detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}
