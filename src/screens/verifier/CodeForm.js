import {
  SHARE_CODE_LENGTH,
  formatShareCode,
  normalizeShareCode,
} from "@homestamp/domain/shareCode";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, FormIntro, Screen, TextField } from "../../components/common";

/** @param {string} props.unknownCode a code that the server did not find, or "" */
export function CodeForm({ unknownCode, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit, trigger } = useForm({
    defaultValues: { code: unknownCode && formatShareCode(unknownCode) },
    mode: unknownCode ? "onChange" : "onSubmit",
  });
  const submitCode = handleSubmit(({ code }) => onSubmit(normalizeShareCode(code)));

  useEffect(() => {
    if (unknownCode) trigger("code");
  }, [unknownCode, trigger]);

  function validateCode(text) {
    const code = normalizeShareCode(text);
    if (code.length !== SHARE_CODE_LENGTH) return t("verify.form.wrongLength");
    return code !== unknownCode || t("verify.form.unknown");
  }

  return (
    <Screen
      title={t("verify.title")}
      offlineMessage={t("verify.offline")}
      footer={<Button label={t("verify.form.submit")} onPress={submitCode} />}
    >
      <FormIntro
        icon="shield-search"
        headline={t("verify.form.headline")}
        message={t("verify.form.message")}
      />
      <TextField
        control={control}
        name="code"
        label={t("verify.form.code")}
        hint={t("verify.form.hint")}
        rules={{ validate: validateCode }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}
