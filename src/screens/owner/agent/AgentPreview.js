import { useTranslation } from "react-i18next";

import { Bubble } from "../../../components/chat/Bubble";
import { Button, Column, HeroPanel, Icon, Row, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";

const ICONS_BY_ABILITY = {
  spending: "chart-bar",
  upkeep: "calendar-check-outline",
  drafts: "pencil-outline",
};

/** What the Home Agent does, for an account without Plus. */
export function AgentPreview({ onUpgrade }) {
  const { t } = useTranslation();
  return (
    <>
      <HeroPanel>
        <Column gap={spacing.sm}>
          <Text role="heading" variant="heading" color="onPrimary">
            {t("agent.preview.title")}
          </Text>
          <Text color="onPrimary">{t("agent.preview.message")}</Text>
          {Object.entries(ICONS_BY_ABILITY).map(([ability, icon]) => (
            <Row key={ability} gap={spacing.sm}>
              <Icon name={icon} size={19} color="onPrimary" />
              <Column fill>
                <Text variant="notice" color="onPrimary">
                  {t(`agent.preview.abilities.${ability}`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </HeroPanel>
      <Button icon="star-four-points" label={t("agent.preview.upgrade")} onPress={onUpgrade} />
      <Text variant="overline" align="center">
        {t("agent.preview.example")}
      </Text>
      <Bubble author="user" text={t("agent.preview.question")} />
      <Bubble author="assistant" text={t("agent.preview.answer")} />
      <Text variant="secondary" align="center">
        {t("agent.preview.safetyIsFree")}
      </Text>
    </>
  );
}
