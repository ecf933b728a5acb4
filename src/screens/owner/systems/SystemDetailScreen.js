import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, Button, FieldRow, IconButton, Screen } from "../../../components/common";
import { MissingRowScreen } from "../../../components/record/MissingRowScreen";
import { useConfirm } from "../../../context/ConfirmContext";
import { useRecordWrite } from "../../../hooks/useRecordWrite";
import { selectSystemById } from "../../../store/record/recordSelectors";
import { removeSystem } from "../../../store/systems/systemThunks";
import { SystemHealthCard } from "./SystemHealthCard";
import { SystemHistory } from "./SystemHistory";
import { SystemLabelCard } from "./SystemLabelCard";
import { SystemTasks } from "./SystemTasks";

export function SystemDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const writeRecord = useRecordWrite();
  const { systemId } = route.params;
  const system = useSelector((state) => selectSystemById(state, systemId));

  if (!system) return <MissingRowScreen resource="system" />;

  if (system.isArchived) {
    return (
      <Screen title={system.label}>
        <Banner message={t("systems.detail.archived")} />
        <SystemHistory system={system} />
      </Screen>
    );
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("systems.detail.removeTitle", { label: system.label }),
      message: t("systems.detail.removeMessage"),
      confirmLabel: t("systems.detail.removeConfirm"),
      isDestructive: true,
    });
    const message = t("systems.detail.removed", { label: system.label });
    if (isConfirmed && (await writeRecord(removeSystem(systemId), { message }))) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={system.label}
      right={
        <IconButton
          icon="pencil-outline"
          label={t("systems.form.editTitle")}
          onPress={() => navigation.navigate("SystemForm", { systemId })}
        />
      }
      footer={
        <FieldRow>
          <Button
            variant="tonal"
            label={t("systems.detail.replaced")}
            onPress={() => navigation.navigate("SystemReplacement", { systemId })}
          />
          <Button
            label={t("systems.detail.logService")}
            onPress={() =>
              navigation.navigate("EntryForm", { initialValues: { type: "repair", systemId } })
            }
          />
        </FieldRow>
      }
    >
      <SystemHealthCard system={system} />
      <SystemLabelCard system={system} />
      <SystemTasks system={system} />
      <SystemHistory system={system} />
      <Button variant="dangerText" label={t("systems.detail.remove")} onPress={confirmRemoval} />
    </Screen>
  );
}
