import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import {
  Column,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from "../../../components/common";
import { selectSuggestedQuestions } from "../../../store/agent/suggestionSelectors";
import { spacing } from "../../../styles/tokens";

const SUGGESTION_COUNT = 4;

/** The empty chat of a Plus account. */
export function AgentIntro({ canSend, onAsk }) {
  const { t } = useTranslation();
  const suggestions = useSelector(selectSuggestedQuestions).slice(0, SUGGESTION_COUNT);
  return (
    <>
      <Column gap={spacing.sm} style={styles.welcome}>
        <IconTile icon="star-four-points" tone="accent" size={64} />
        <Text role="heading" variant="heading" align="center">
          {t("agent.intro.title")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("agent.intro.message")}
        </Text>
      </Column>
      <SectionHeader title={t("agent.intro.tryAsking")} />
      <ListCard>
        {suggestions.map((text) => (
          <ListRow
            key={text}
            title={text}
            accessory={<Icon name="arrow-top-right" size={20} color="link" />}
            disabled={!canSend}
            onPress={() => onAsk({ text })}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: "center", paddingVertical: spacing.md },
});
