import { useEffect, useImperativeHandle, useState } from "react";
import { Image } from "react-native";
import { drawSampleReceipt } from "./drawSampleReceipt";

function Preview({ ref, onCameraReady, style }) {
  const [photo] = useState(drawSampleReceipt);
  const [notifyReady] = useState(() => onCameraReady);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => photo }), [photo]);
  useEffect(() => {
    notifyReady();
  }, [notifyReady]);
  return <Image aria-label="Sample receipt" source={{ uri: photo.uri }} style={style} />;
}

/** Always photographs a sample receipt. Set `isPermissionGranted` to false to deny access. */
export const camera = {
  Preview,
  isPermissionGranted: true,
  requestPermission: async () => camera.isPermissionGranted,
};
