import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../context/ServicesContext";
import { radii, spacing } from "../../styles/tokens";
import { Banner } from "./Banner";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

export function CameraModal({ onCapture, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { Preview } = useServices().camera;
  const previewRef = useRef(null);
  const [status, setStatus] = useState("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function capturePhoto() {
    setStatus("capturing");
    try {
      const { uri, width, height } = await previewRef.current.takePictureAsync();
      onCapture({ uri, width, height });
    } catch {
      setStatus("failed");
    }
  }

  return (
    <Modal statusBarTranslucent aria-label={t("common.camera.shutter")} onRequestClose={onClose}>
      <View
        style={[
          styles.screen,
          {
            backgroundColor: colors.ink,
            paddingTop: insets.top + spacing.gap,
            paddingBottom: insets.bottom + spacing.lg,
          },
        ]}
      >
        <StatusBar style="light" />
        <Preview
          ref={previewRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setStatus("ready")}
          onMountError={() => setStatus("failed")}
          style={styles.preview}
        />
        {status === "failed" && <Banner tone="error" message={t("common.camera.failed")} />}
        <Row justify="space-around">
          <IconButton
            variant="plain"
            color="onPrimary"
            icon="close"
            label={t("common.camera.close")}
            onPress={onClose}
          />
          <Touchable
            aria-label={t("common.camera.shutter")}
            disabled={status === "starting" || status === "capturing"}
            onPress={capturePhoto}
            style={[
              styles.shutter,
              { backgroundColor: colors.onPrimary, borderColor: colors.primary },
            ]}
          />
          <IconButton
            variant="plain"
            color="onPrimary"
            icon={isTorchOn ? "flashlight" : "flashlight-off"}
            label={t(isTorchOn ? "common.camera.lightOff" : "common.camera.lightOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.gap },
  preview: { flex: 1, overflow: "hidden", borderRadius: radii.hero },
  shutter: { width: 76, height: 76, borderWidth: 6, borderRadius: radii.pill },
});
