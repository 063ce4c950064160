import { useEffect, useState } from "react";

import { mediaUri } from "@/services/storage/media";

/** A URI for a stored photo or clip. Null while it loads, and when the file is gone. */
export function useMediaUri(name: string | null): string | null {
  const [found, setFound] = useState<{ name: string; uri: string } | null>(null);

  useEffect(() => {
    if (name === null) return;
    let wanted = true;
    mediaUri(name).then(
      (uri) => wanted && setFound({ name, uri }),
      () => wanted && setFound(null),
    );
    return () => {
      wanted = false;
    };
  }, [name]);

  return found?.name === name ? found.uri : null;
}
