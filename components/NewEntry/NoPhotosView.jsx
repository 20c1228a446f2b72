import Camera from "lucide-react-native/icons/camera";
import { ScrollView } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import Button from "../common/Button";
import StateView from "../common/StateView";

/** What the photo screen offers when the library shows nothing from today, or is closed to it. */
export default function NoPhotosView({ isDenied, onCamera, onPicker }) {
  const { systemSettings } = useServices();
  const text = isDenied
    ? {
        title: "Crayday can't see your photos",
        message: "Allow access to pick from today's photos and to save your drawings."
      }
    : { title: "No photos from today", message: "There's still time to take one." };

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <StateView {...text}>
        {isDenied && <Button label="Open Settings" onPress={() => systemSettings.open()} />}
        <Button
          label="Take a photo"
          icon={Camera}
          variant={isDenied ? "secondary" : "primary"}
          onPress={onCamera}
        />
        <Button label="Choose from library" variant="text" onPress={onPicker} />
      </StateView>
    </ScrollView>
  );
}
