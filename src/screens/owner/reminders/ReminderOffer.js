import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Button, Card, FieldRow, ListRow } from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { selectIsDayWon } from "../../../store/dashboard/dashboardSelectors";
import { remindersChanged, selectReminders } from "../../../store/settings/settingsSlice";
import { formatHour } from "./formatHour";
import { useEnableReminders } from "./useEnableReminders";

/** Offers the daily reminder on a day that is won, until the owner has answered once. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { settings } = useServices();
  const enableReminders = useEnableReminders();
  const { wasOffered, hour } = useSelector(selectReminders);
  const isDayWon = useSelector(selectIsDayWon);
  if (wasOffered || !isDayWon) return null;

  async function acceptOffer() {
    if (await enableReminders()) {
      showToast(t("reminders.offer.accepted", { time: formatHour(hour) }), {
        actionLabel: t("reminders.offer.change"),
        onAction: () => navigation.navigate("Reminders"),
      });
    } else {
      showToast(t("reminders.denied"), {
        actionLabel: t("reminders.openSettings"),
        onAction: () => settings.open(),
      });
    }
  }

  return (
    <Card>
      <ListRow
        icon="bell-ring-outline"
        tone="accent"
        title={t("reminders.offer.title")}
        subtitle={t("reminders.offer.message")}
        style={styles.message}
      />
      <FieldRow>
        <Button
          compact
          variant="tonal"
          label={t("reminders.offer.decline")}
          onPress={() => dispatch(remindersChanged({ wasOffered: true }))}
        />
        <Button compact label={t("reminders.offer.accept")} onPress={acceptOffer} />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: 0 },
});
