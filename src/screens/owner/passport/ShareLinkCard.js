import { getDaysBetween, getLocalDate } from "@homestamp/domain/dates";
import { formatShareCode } from "@homestamp/domain/shareCode";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import QRCode from "react-native-qrcode-svg";
import { useSelector } from "react-redux";
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  FieldRow,
  ListRow,
  Row,
  Text,
} from "../../../components/common";
import { DISCLOSURE_FIELDS } from "../../../components/passport/disclosure";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { selectToday } from "../../../store/device/deviceSlice";
import { spacing } from "../../../styles/tokens";
import { ShareLinkSheet } from "./ShareLinkSheet";
import { useShareLinkActions } from "./useShareLinkActions";

function LinkQrCode({ url }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Dark on white in both themes, because many scanners cannot read an inverted code.
  return (
    <View
      accessible
      role="img"
      aria-label={t("passport.links.qrCode")}
      style={[styles.qrCode, { backgroundColor: colors.onPrimary }]}
    >
      <QRCode value={url} size={88} color={colors.ink} backgroundColor={colors.onPrimary} />
    </View>
  );
}

export function ShareLinkCard({ link }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useSelector(selectToday);
  const { shareLink, revokeLink, isRevoking } = useShareLinkActions(link);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingDayCount = Math.max(
    0,
    getDaysBetween(today, getLocalDate(new Date(link.expiresAt))),
  );
  const disclosedFields = DISCLOSURE_FIELDS.filter((field) => link[field]);

  return (
    <Card style={styles.card}>
      <Row wrap>
        <LinkQrCode url={link.url} />
        <Column gap={2} style={isLargeText ? styles.stackedDetails : styles.details}>
          <Text variant="secondary" numberOfLines={2}>
            {link.label ?? t("passport.links.unnamed")}
          </Text>
          <Text selectable variant="heading" style={styles.code}>
            {formatShareCode(link.code)}
          </Text>
          <Text variant="secondary">
            {t("passport.links.expires", { count: remainingDayCount })}
          </Text>
          <Text variant="secondary">{t("passport.links.opened", { count: link.openCount })}</Text>
        </Column>
      </Row>
      <Row wrap gap={spacing.xs}>
        {disclosedFields.length === 0 && (
          <Badge icon="lock-outline" label={t("passport.disclosure.none")} />
        )}
        {disclosedFields.map((field) => (
          <Badge key={field} icon="eye-outline" label={t(`passport.disclosure.${field}`)} />
        ))}
      </Row>
      <FieldRow>
        <Button
          compact
          variant="tonal"
          icon="share-variant"
          label={t("passport.links.share")}
          onPress={shareLink}
        />
        <Button
          compact
          variant="dangerText"
          label={t("passport.links.revoke")}
          loading={isRevoking}
          onPress={revokeLink}
        />
      </FieldRow>
      <View>
        <Divider />
        <ListRow title={t("passport.links.more")} onPress={() => setIsSheetOpen(true)} />
      </View>
      <ShareLinkSheet link={link} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  code: { letterSpacing: 1 },
  qrCode: { padding: spacing.sm, borderRadius: spacing.gap },
  stackedDetails: { width: "100%" },
  details: { flexGrow: 1, flexBasis: 130 },
});
