import { useTranslation } from "react-i18next";
import { Badge, ListCard, SectionHeader } from "../../components/common";
import { getHealthTone, getSystemIcon } from "../../utils/systemDisplay";
import { SharedItem } from "./SharedItem";

function SharedSystem({ system }) {
  const { t } = useTranslation();
  if (system.reason === "missing") {
    return (
      <SharedItem
        icon="minus-circle-outline"
        tone="neutral"
        title={t("verify.systems.missing")}
        check={system}
      />
    );
  }
  const { label, installYear, health, isArchived } = system;
  const badge = isArchived ? (
    <Badge tone="neutral" label={t("verify.systems.archived")} />
  ) : (
    health && <Badge tone={getHealthTone(health)} label={t(`systems.health.${health}`)} />
  );
  return (
    <SharedItem
      icon={getSystemIcon(system)}
      title={label}
      subtitle={t(`verify.systems.${installYear ? "installed" : "unknownYear"}`, {
        year: installYear,
      })}
      right={badge}
      check={system}
    />
  );
}

export function SharedSystems({ systems }) {
  const { t } = useTranslation();
  if (systems.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("verify.systems.title")} />
      <ListCard>
        {systems.map((system) => (
          <SharedSystem key={system.id} system={system} />
        ))}
      </ListCard>
    </>
  );
}
