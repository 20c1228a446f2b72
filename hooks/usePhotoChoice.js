import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useServices } from "../contexts/ServicesContext";
import { setDraftPhoto, useDraftStore } from "../stores/draftStore";
import { getTodayIsoDate } from "../utils/dates";
import { reportError } from "../utils/monitoring";

/**
 * The three ways to give the draft a photo. Each continues to the style screen, or sets `problem`
 * to "notToday", "cameraDenied" or "unreadable".
 */
export function usePhotoChoice() {
  const { camera, draftPhoto, photoLibrary } = useServices();
  const mutation = useMutation({ mutationFn: (choosePhoto) => choosePhoto() });

  async function acceptPhoto({ uri, date }) {
    if (useDraftStore.getState().draft?.sourceUri !== uri) {
      setDraftPhoto({ date, sourceUri: uri, photoKey: await draftPhoto.save(uri) });
    }
    router.navigate("/new/style");
    return null;
  }

  async function pickPhoto() {
    const photo = await photoLibrary.pickPhoto();
    if (!photo) return null;
    return photo.date === getTodayIsoDate() ? acceptPhoto(photo) : "notToday";
  }

  async function takePhoto() {
    if (!(await camera.requestPermission())) return "cameraDenied";
    const uri = await camera.takePhoto();
    if (!uri) return null;
    // If the library refuses the capture, the draft still keeps it.
    if (await photoLibrary.canSave()) await photoLibrary.savePhoto(uri).catch(reportError);
    return acceptPhoto({ uri, date: getTodayIsoDate() });
  }

  return {
    problem: mutation.isError ? "unreadable" : mutation.data,
    isPending: mutation.isPending,
    acceptPhoto: (photo) => mutation.mutate(() => acceptPhoto(photo)),
    pickPhoto: () => mutation.mutate(pickPhoto),
    takePhoto: () => mutation.mutate(takePhoto)
  };
}
