import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { useMutation } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { useEffect, useRef, useState } from "react";
import { fetchPrintImages } from "../api/printImages";
import { useServices } from "../contexts/ServicesContext";
import { onUserChange } from "../stores/sessionStore";
import { reportError } from "../utils/monitoring";
import { buildPageHtml } from "../utils/print/pageHtml";

/** Downloads each page's images only when the printing service asks for that page. */
async function createPdf(printing, { pages, paper, fileName, signal, onPageStart }) {
  const fontsBase64 = {
    script: await printing.readAssetAsBase64(Caveat_700Bold),
    medium: await printing.readAssetAsBase64(Inter_500Medium)
  };
  return printing.createPdf({
    fileName,
    paper,
    pageCount: pages.length,
    buildPageHtml: async (pageIndex) => {
      onPageStart(pageIndex);
      const page = pages[pageIndex];
      const exportPaths = page.images.map((image) => image.source.exportPath);
      const dataUrisByPath = await fetchPrintImages(exportPaths, signal);
      return buildPageHtml(page, { paper, fontsBase64, dataUrisByPath });
    }
  });
}

/**
 * Turns `pages` into a PDF and hands it to the print dialog or the share sheet. Leaving the screen
 * cancels the job.
 *
 * @param {{ pages: import("../utils/print/page").Page[], paper: object, fileName: string }} job
 */
export function usePrintJob(job) {
  const { printing } = useServices();
  const controllerRef = useRef(null);
  /** The page being prepared. Null while idle and while a system dialog is open. */
  const [pageIndex, setPageIndex] = useState(null);

  const mutation = useMutation({
    mutationFn: async (deliverPdf) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      try {
        const uri = await createPdf(printing, { ...job, signal, onPageStart: setPageIndex });
        setPageIndex(null);
        if (!signal.aborted) await deliverPdf(uri);
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },
    onError: (error) => {
      if (!isAxiosError(error)) reportError(error);
    },
    onSettled: () => setPageIndex(null)
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    print: () => mutation.mutate(printing.printPdf),
    savePdf: () => mutation.mutate(printing.sharePdf),
    cancel: () => controllerRef.current.abort(),
    isPending: mutation.isPending,
    error: mutation.error,
    pageIndex
  };
}

/** Deletes the latest PDF when its user signs out. */
export function usePrintOutputCleanup() {
  const { printing } = useServices();
  useEffect(() => onUserChange(printing.clear), [printing]);
}
