import { normalizeShareCode } from "@homestamp/domain/shareCode";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryState, Screen } from "../../components/common";
import { useVerifyPassportQuery } from "../../store/passport/passportApi";
import { CodeForm } from "./CodeForm";
import { PassportResult } from "./PassportResult";

/** Needs no account. Params: an optional `code`, as typed or from a link. */
export function VerifyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const code = normalizeShareCode(route.params?.code ?? "");
  // Each request counts as an open of the link, so returning to the app does not repeat it.
  const query = useVerifyPassportQuery(code, { skip: !code, refetchOnFocus: false });
  const errorStatus = code && !query.isFetching ? query.error?.status : undefined;
  const setCode = (nextCode) => navigation.setParams({ code: nextCode });
  const clearCode = () => setCode(undefined);

  if (!code || errorStatus === 404) {
    return <CodeForm key={code} unknownCode={code} onSubmit={setCode} />;
  }
  return (
    <Screen title={t("verify.title")} offlineMessage={null}>
      {errorStatus === 410 ? (
        <EmptyState
          icon="link-off"
          title={t("verify.expired.title")}
          message={t("verify.expired.message")}
          actionLabel={t("verify.anotherCode")}
          onAction={clearCode}
        />
      ) : (
        <QueryState query={query}>
          {(passport) => <PassportResult passport={passport} onClose={clearCode} />}
        </QueryState>
      )}
    </Screen>
  );
}
