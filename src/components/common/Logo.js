import { useTranslation } from "react-i18next";
import { spacing } from "../../styles/tokens";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function Logo({ color = "onPrimary" }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs}>
      <Icon name="home-circle" size={25} color={color} />
      <Text variant="heading" color={color} maxFontSizeMultiplier={1.3}>
        {t("common.appName")}
      </Text>
    </Row>
  );
}
