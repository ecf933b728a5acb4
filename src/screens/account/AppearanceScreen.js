import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Column, IconTile, RadioCard, Screen } from "../../components/common";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { appearanceChanged, selectAppearance } from "../../store/settings/settingsSlice";

const APPEARANCE_ICONS = { system: "cellphone", light: "weather-sunny", dark: "weather-night" };

export function AppearanceScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedAppearance = useSelector(selectAppearance);
  const isLargeText = useIsLargeText();
  const title = t("account.appearance.title");
  return (
    <Screen title={title} offlineMessage={null}>
      <Column role="radiogroup" aria-label={title}>
        {Object.entries(APPEARANCE_ICONS).map(([appearance, icon]) => (
          <RadioCard
            key={appearance}
            label={t(`account.appearance.${appearance}`)}
            selected={appearance === selectedAppearance}
            right={!isLargeText && <IconTile icon={icon} />}
            onPress={() => dispatch(appearanceChanged(appearance))}
          />
        ))}
      </Column>
    </Screen>
  );
}
