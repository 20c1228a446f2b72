import { View } from "react-native";

/** Groups skeletons into one element, which a screen reader announces as "Loading". */
export default function LoadingView(viewProps) {
  return <View accessible role="progressbar" aria-label="Loading" {...viewProps} />;
}
