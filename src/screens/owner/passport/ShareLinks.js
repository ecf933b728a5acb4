import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Banner,
  Button,
  Card,
  ListCard,
  ListRow,
  SectionHeader,
  Skeleton,
  Text,
} from "../../../components/common";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { ShareLinkCard } from "./ShareLinkCard";

const PAST_LINK_COUNT = 3;

function PastLinks({ links }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {links.slice(0, PAST_LINK_COUNT).map((link) => (
        <ListRow
          key={link.id}
          icon="link-off"
          tone="neutral"
          title={link.label ?? t("passport.links.unnamed")}
          titleLines={2}
          subtitle={t("passport.links.opened", { count: link.openCount })}
          right={
            <Badge
              tone="neutral"
              label={t(`passport.links.${link.revoked ? "revoked" : "expired"}`)}
            />
          }
        />
      ))}
    </ListCard>
  );
}

function UnloadedLinks({ query }) {
  const { t } = useTranslation();
  if (!useIsOnline()) return <Banner icon="link-variant" message={t("passport.links.offline")} />;
  if (!query.isError || query.isFetching) return <Skeleton rowCount={2} />;
  return (
    <Banner
      tone="warning"
      message={t("passport.links.failed")}
      actionLabel={t("common.retry")}
      onAction={() => query.refetch()}
    />
  );
}

export function ShareLinks({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = query.currentData;
  const activeLinks = links?.filter(({ isActive }) => isActive) ?? [];
  const pastLinks = links?.filter(({ isActive }) => !isActive) ?? [];
  const openForm = () => navigation.navigate("ShareLinkForm");

  return (
    <>
      <SectionHeader
        title={t("passport.links.title")}
        actionLabel={t("passport.links.new")}
        onAction={activeLinks.length > 0 ? openForm : undefined}
      />
      {!links && <UnloadedLinks query={query} />}
      {links && activeLinks.length === 0 && (
        <Card>
          <Text color="textSecondary">{t("passport.links.empty")}</Text>
          <Button icon="link-plus" label={t("passport.links.createFirst")} onPress={openForm} />
        </Card>
      )}
      {activeLinks.map((link) => (
        <ShareLinkCard key={link.id} link={link} />
      ))}
      {pastLinks.length > 0 && <PastLinks links={pastLinks} />}
    </>
  );
}
