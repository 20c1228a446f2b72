import { useMutation } from "@tanstack/react-query";
import { getCardPath } from "./albumCards";
import { apiClient } from "./client";

function getTargetPath({ entryId, albumId, commentId }) {
  if (!albumId) return `/entries/${entryId}`;
  const cardPath = getCardPath({ albumId, entryId });
  return commentId ? `${cardPath}/comments/${commentId}` : cardPath;
}

/** @param {{ entryId: string, albumId?: string, commentId?: string }} target */
export function useCreateReportMutation(target) {
  return useMutation({
    mutationFn: ({ id, reason, note }) =>
      apiClient.post(`${getTargetPath(target)}/reports`, { id, reason, note })
  });
}
