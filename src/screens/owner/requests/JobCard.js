import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, Card, Text } from "../../../components/common";
import { CardHeading } from "../../../components/requests/CardHeading";
import { ContactButtons } from "../../../components/requests/ContactButtons";
import { JobResult } from "../../../components/requests/JobResult";
import { ProAvatar } from "../../../components/requests/ProAvatar";
import { selectEntryById } from "../../../store/record/recordSelectors";
import { formatWeekdayDate } from "../../../utils/format";
import { formatPrice } from "../../../utils/requestDisplay";

export function JobCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessName, phone, email, quotedCents, earliestDate, entryId } = request.job;
  const entry = useSelector((state) => selectEntryById(state, entryId));
  const message = request.quotes.find(({ status }) => status === "accepted")?.message;
  const heading = { left: <ProAvatar businessName={businessName} />, title: businessName };

  if (request.status === "completed") {
    return (
      <Card>
        <CardHeading {...heading} subtitle={t("requests.job.onRecord")} />
        <JobResult request={request} />
        {entry && (
          <Button
            compact
            icon="timeline-text-outline"
            label={t("requests.job.viewEntry")}
            onPress={() => navigation.navigate("EntryDetail", { entryId })}
          />
        )}
        <ContactButtons phone={phone} />
      </Card>
    );
  }
  return (
    <Card selected>
      <CardHeading
        {...heading}
        subtitle={t("requests.quotes.earliest", { date: formatWeekdayDate(earliestDate) })}
        value={formatPrice(quotedCents)}
      />
      {Boolean(message) && <Text>{message}</Text>}
      <ContactButtons phone={phone} email={email} />
      {!request.isInherited && <Text variant="secondary">{t("requests.job.nextStep")}</Text>}
    </Card>
  );
}
