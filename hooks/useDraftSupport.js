import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { stylesQueryOptions } from "../api/styles";
import { useServices } from "../contexts/ServicesContext";
import { useDraftStore } from "../stores/draftStore";

/** Caches the styles so that a draft can be made offline, and deletes an ended draft's photo. */
export function useDraftSupport() {
  const { draftPhoto } = useServices();
  usePrefetchQuery(stylesQueryOptions);

  useEffect(
    () =>
      useDraftStore.subscribe(({ draft }, { draft: previousDraft }) => {
        if (previousDraft && !draft) draftPhoto.clear();
      }),
    [draftPhoto]
  );
}
