import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Banner, FormIntro, FormScreen, ListCard, RouteRow } from "../../components/common";
import { useToast } from "../../context/ToastContext";
import { useApiForm } from "../../hooks/useApiForm";
import { useDeleteAccountMutation } from "../../store/auth/authApi";
import { selectHomes } from "../../store/record/recordSelectors";
import { selectUser } from "../../store/session/sessionSlice";
import { signOut } from "../../store/session/sessionThunks";
import { IDENTITY_CODE_TO_FIELD, IdentityFields } from "./IdentityFields";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const hasHome = useSelector(selectHomes).length > 0;
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useApiForm({
    defaultValues: {},
    codeToField: IDENTITY_CODE_TO_FIELD,
    async onSubmit(identity) {
      await deleteAccount(identity).unwrap();
      await dispatch(signOut());
      showToast(t("account.delete.done"));
    },
  });

  return (
    <FormScreen
      title={t("account.delete.title")}
      form={form}
      submitVariant="danger"
      submitLabel={t("account.delete.submit")}
    >
      <FormIntro
        icon="delete-alert-outline"
        tone="error"
        headline={t("account.delete.headline")}
        message={t(`account.delete.${user.role}Message`)}
      />
      {user.plan === "plus" && <Banner tone="warning" message={t("account.delete.subscription")} />}
      {hasHome && (
        <ListCard>
          <RouteRow
            routeName="Export"
            icon="export-variant"
            title={t("export.title")}
            subtitle={t("account.delete.exportFirst")}
          />
        </ListCard>
      )}
      <IdentityFields control={form.control} user={user} />
    </FormScreen>
  );
}
