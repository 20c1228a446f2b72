import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { stylesQueryOptions } from "../api/styles";
import { useServices } from "../contexts/ServicesContext";
import { setDraftPhoto, useDraftStore } from "../stores/draftStore";
import { getTodayIsoDate } from "../utils/dates";
import { reportError } from "../utils/monitoring";

async function recoverDraft(camera, draftPhoto) {
  const photo = await camera.recoverPhoto();
  if (photo?.date !== getTodayIsoDate()) return;
  const photoKey = await draftPhoto.save(photo.uri);
  setDraftPhoto({ date: photo.date, sourceUri: photo.uri, photoKey });
}

/** The background work of the entry draft. */
export function useDraftSupport() {
  const { camera, draftPhoto } = useServices();

  // With the styles in the cache, a draft can be completed offline.
  usePrefetchQuery(stylesQueryOptions);

  useEffect(() => {
    recoverDraft(camera, draftPhoto).catch(reportError);
  }, [camera, draftPhoto]);

  useEffect(
    () =>
      useDraftStore.subscribe(({ draft }, { draft: previousDraft }) => {
        if (previousDraft && !draft) draftPhoto.clear();
      }),
    [draftPhoto]
  );
}
