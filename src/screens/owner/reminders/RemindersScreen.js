import { getLocalDate } from "@homestamp/domain/dates";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  Banner,
  ListCard,
  ListRow,
  PickerField,
  Screen,
  SectionHeader,
  SwitchRow,
} from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { selectIsForeground } from "../../../store/device/deviceSlice";
import {
  omitPastNotifications,
  selectNotifications,
} from "../../../store/reminders/reminderSelectors";
import { remindersChanged, selectReminders } from "../../../store/settings/settingsSlice";
import { formatWeekdayDate } from "../../../utils/format";
import { formatHour } from "./formatHour";
import { ReminderTopics } from "./ReminderTopics";
import { useEnableReminders } from "./useEnableReminders";

const PREVIEW_COUNT = 3;
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}));

export function RemindersScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { reminders, settings } = useServices();
  const enableReminders = useEnableReminders();
  const { isEnabled, hour } = useSelector(selectReminders);
  const isForeground = useSelector(selectIsForeground);
  const notifications = omitPastNotifications(useSelector(selectNotifications));
  const [isDenied, setIsDenied] = useState(false);
  const { control } = useForm({ defaultValues: { hour } });

  // The owner can change the permission in the phone's settings while this screen is open.
  useEffect(() => {
    if (!isForeground) return;
    reminders.hasPermission().then((isGranted) => {
      setIsDenied((wasDenied) => !isGranted && (isEnabled || wasDenied));
    });
  }, [reminders, isEnabled, isForeground]);

  async function toggleReminders(shouldEnable) {
    if (shouldEnable) setIsDenied(!(await enableReminders()));
    else dispatch(remindersChanged({ isEnabled: false }));
  }

  return (
    <Screen title={t("reminders.title")} offlineMessage={null}>
      {isDenied && (
        <Banner
          tone="warning"
          message={t("reminders.denied")}
          actionLabel={t("reminders.openSettings")}
          onAction={() => settings.open()}
        />
      )}
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          label={t("reminders.enable")}
          description={t("reminders.enableHint")}
          value={isEnabled}
          onChange={toggleReminders}
        />
      </ListCard>
      {isEnabled && (
        <PickerField
          control={control}
          name="hour"
          label={t("reminders.time")}
          options={HOUR_OPTIONS}
          rules={{ onChange: ({ target }) => dispatch(remindersChanged({ hour: target.value })) }}
        />
      )}
      {!isEnabled && <ReminderTopics />}
      {notifications.length > 0 && !isDenied && (
        <>
          <SectionHeader title={t("reminders.next")} />
          <ListCard>
            {notifications.slice(0, PREVIEW_COUNT).map(({ id, title, body, date }) => (
              <ListRow
                key={id}
                overline={formatWeekdayDate(getLocalDate(date))}
                title={title}
                subtitle={body}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
