import { router } from "expo-router";

/** Pops the current screen, or opens `fallbackHref` when a link opened this screen first. */
export function goBack(fallbackHref = "/") {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}
