import { useRef } from "react";
import { Platform, View } from "react-native";
import ListRow from "../common/ListRow";
import Sheet from "./Sheet";

/**
 * A sheet of actions that closes when one is chosen.
 *
 * @param {object} props
 * @param {{ label: string, icon: object, onPress: () => void }[]} props.actions Props of ListRow.
 */
export default function ActionMenu({ isVisible, title, actions, onClose }) {
  const pendingActionRef = useRef(null);

  function runPendingAction() {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  function chooseAction(action) {
    pendingActionRef.current = action;
    onClose();
    // iOS cannot present the action's own modal before this one is dismissed. Android can, and
    // has no dismissal event.
    if (Platform.OS === "android") runPendingAction();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismiss={runPendingAction}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
