import { createContext, useCallback, useContext, useState } from "react";
import { Keyboard } from "react-native";
import { CameraModal } from "../components/common/CameraModal";
import { useServices } from "./ServicesContext";

const CameraContext = createContext(null);

export function CameraProvider({ children }) {
  const { camera } = useServices();
  const [request, setRequest] = useState(null);

  const takePhoto = useCallback(async () => {
    Keyboard.dismiss();
    const isGranted = await camera.requestPermission();
    if (!isGranted) {
      return { status: "denied" };
    }
    return new Promise((resolve) => setRequest({ resolve }));
  }, [camera]);

  function finishRequest(result) {
    setRequest(null);
    request.resolve(result);
  }

  return (
    <CameraContext value={takePhoto}>
      {children}
      {request && (
        <CameraModal
          onCapture={(photo) => finishRequest({ status: "captured", photo })}
          onClose={() => finishRequest({ status: "cancelled" })}
        />
      )}
    </CameraContext>
  );
}

/**
 * Returns `takePhoto()`, which resolves to `{ status: "captured", photo: { uri, width, height } }`,
 * `{ status: "cancelled" }` or `{ status: "denied" }`.
 */
export function useCamera() {
  return useContext(CameraContext);
}
