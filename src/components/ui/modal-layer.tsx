import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Pressable } from "react-native";

import { ThemeScope } from "./theme-scope";

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  /** A tap beside the content, Android's back button or Escape. */
  onDismiss(): void;
}

/** Not animated: iOS drops a modal that opens while another is still closing. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      <ThemeScope>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} className="absolute inset-0 bg-scrim" />
        {children}
      </ThemeScope>
    </Modal>
  );
}
