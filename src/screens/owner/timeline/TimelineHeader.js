import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton, Row, ScreenHeader } from "../../../components/common";
import { spacing } from "../../../styles/tokens";

export function TimelineHeader({ canSearch, isSearching, onToggleSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      large
      title={t("timeline.title")}
      right={
        <Row gap={spacing.sm}>
          {canSearch && (
            <IconButton
              icon={isSearching ? "close" : "magnify"}
              label={t(isSearching ? "timeline.closeSearch" : "timeline.search")}
              onPress={onToggleSearch}
            />
          )}
          <IconButton
            variant="filled"
            icon="plus"
            label={t("timeline.addEntry")}
            onPress={() => navigation.navigate("EntryForm")}
          />
        </Row>
      }
    />
  );
}
