import { Portal } from "react-native-paper";
import { CameraProvider } from "./CameraContext";
import { ConfirmProvider } from "./ConfirmContext";
import { ModalBackground, ModalProvider } from "./ModalContext";
import { ToastProvider } from "./ToastContext";

/** Hosts sheets, dialogs, toasts and the camera above `children`. */
export function OverlayProviders({ children }) {
  return (
    <ModalProvider>
      <ToastProvider>
        <ConfirmProvider>
          <CameraProvider>
            {/* Sheets render in this host, below dialogs and with access to the three providers. */}
            <Portal.Host>
              <ModalBackground>{children}</ModalBackground>
            </Portal.Host>
          </CameraProvider>
        </ConfirmProvider>
      </ToastProvider>
    </ModalProvider>
  );
}
