import { useLocales } from "expo-localization";
import { getDefaultPaperId, PAPERS } from "../utils/print/paper";
import { createPersistedStore } from "./createPersistedStore";

const usePaperStore = createPersistedStore({
  name: "paper",
  scope: "device",
  initialState: { chosenPaperId: null }
});

export function choosePaper(paperId) {
  usePaperStore.setState({ chosenPaperId: paperId });
}

/** Returns the paper that the user chose last, or else the usual one of the device's region. */
export function usePaper() {
  const [{ regionCode }] = useLocales();
  const chosenPaperId = usePaperStore((state) => state.chosenPaperId);
  return PAPERS[chosenPaperId ?? getDefaultPaperId(regionCode)];
}
