import { Modal, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { useIsLocked } from "../../stores/lockStore";

/**
 * The dimmed layer under a sheet or dialog. A tap outside and Android's back button both close it.
 *
 * @param {"flex-end" | "center"} props.justifyContent
 */
export default function Overlay({
  label,
  isVisible,
  justifyContent,
  onClose,
  onDismiss,
  children
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A modal has its own native window, which would stay on top of the lock screen.
  const isLocked = useIsLocked();

  return (
    <Modal
      aria-label={label}
      visible={isVisible && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent, paddingTop: insets.top + spacing.sm }}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
