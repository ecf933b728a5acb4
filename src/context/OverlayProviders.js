import { Portal } from "react-native-paper";
import { CameraProvider } from "./CameraContext";
import { ConfirmProvider } from "./ConfirmContext";
import { ToastProvider } from "./ToastContext";

/** Hosts sheets, dialogs, toasts and the camera above `children`. */
export function OverlayProviders({ children }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <CameraProvider>
          {/* Sheets render in this host, below dialogs and with access to the three providers. */}
          <Portal.Host>{children}</Portal.Host>
        </CameraProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
