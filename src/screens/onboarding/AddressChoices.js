import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Badge,
  Banner,
  Divider,
  ErrorBanner,
  FieldMessage,
  ListRow,
  SectionHeader,
  Skeleton,
} from "../../components/common";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useSuggestAddressesQuery } from "../../store/onboarding/addressApi";

const SUGGESTION_DELAY_MS = 200;

function SuggestionRows({ suggestions, onSelect }) {
  const { t } = useTranslation();
  return suggestions.map(({ address, street, locality, isSample }) => (
    <Fragment key={address}>
      <ListRow
        icon="home-outline"
        title={street}
        subtitle={locality}
        right={isSample ? <Badge label={t("onboarding.address.sample")} /> : null}
        onPress={() => onSelect(address)}
      />
      <Divider />
    </Fragment>
  ));
}

function AsTypedRow(rowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="pencil"
      tone="neutral"
      title={t("onboarding.address.useAsTyped")}
      right={null}
      {...rowProps}
    />
  );
}

function LookupMiss({ lookup }) {
  const { t } = useTranslation();
  const { suggestions, locatedAddress } = lookup.miss;
  return (
    <View>
      {suggestions.length > 0 && <SectionHeader title={t("onboarding.address.didYouMean")} />}
      <SuggestionRows suggestions={suggestions} onSelect={lookup.lookUpAddress} />
      {locatedAddress ? (
        <AsTypedRow
          subtitle={t("onboarding.address.addYourself")}
          onPress={() => lookup.enterManually(locatedAddress)}
        />
      ) : (
        <FieldMessage errorMessage={t("onboarding.errors.address_incomplete")} />
      )}
    </View>
  );
}

/** What the user can do with the typed `query`. `lookup` is the result of `useAddressLookup`. */
export function AddressChoices({ query, lookup }) {
  const { t } = useTranslation();
  const debouncedQuery = useDebouncedValue(query, SUGGESTION_DELAY_MS);
  const { data: suggestions = [] } = useSuggestAddressesQuery(debouncedQuery);

  if (lookup.isLoading) {
    return <Skeleton rowCount={2} />;
  }
  if (lookup.miss) {
    return <LookupMiss lookup={lookup} />;
  }
  if (lookup.error?.isNetworkError || lookup.error?.status >= 500) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t("onboarding.address.needsConnection")}
        actionLabel={t("common.retry")}
        onAction={lookup.retry}
      />
    );
  }
  return (
    <View>
      <ErrorBanner error={lookup.error} />
      <SuggestionRows suggestions={suggestions} onSelect={lookup.lookUpAddress} />
      <AsTypedRow
        subtitle={t("onboarding.address.useAsTypedDetail")}
        onPress={() => lookup.lookUpAddress(query)}
      />
    </View>
  );
}
