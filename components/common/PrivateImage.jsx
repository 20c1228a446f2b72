import { Image } from "expo-image";
import { useMemo } from "react";
import { createAuthorizationHeaders, getAccessToken, getServerUrl } from "../../api/client";
import { useIsOffline } from "../../stores/connectivityStore";
import { useOfflineImageUri } from "../../stores/offlineImageStore";
import { useSessionStore } from "../../stores/sessionStore";

/** An expired token is the one failure to act on: its replacement changes the source. */
function refreshExpiredToken() {
  getAccessToken().catch(() => {});
}

/**
 * Shows the server's image at `path`, which needs the session's token, from its offline copy when
 * there is one. It is decoration unless given `alt`. Other props go to expo-image.
 */
export default function PrivateImage({ path, alt = "", ...imageProps }) {
  const accessToken = useSessionStore((state) => state.session?.access);
  const offlineUri = useOfflineImageUri(path);
  const isOffline = useIsOffline();

  const source = useMemo(() => {
    if (offlineUri) return { uri: offlineUri };
    if (!accessToken) return null;
    // A path names one version of a drawing, so it stays a valid cache key across tokens.
    return {
      uri: getServerUrl(path),
      cacheKey: path,
      headers: createAuthorizationHeaders(accessToken)
    };
  }, [path, offlineUri, accessToken]);

  return (
    <Image
      // Reconnecting remounts the image, which repeats a load that failed offline.
      key={isOffline && !offlineUri ? "offline" : "online"}
      source={source}
      recyclingKey={path}
      cachePolicy="memory-disk"
      contentFit="cover"
      alt={alt}
      accessibilityLabel={alt}
      onError={refreshExpiredToken}
      {...imageProps}
    />
  );
}
