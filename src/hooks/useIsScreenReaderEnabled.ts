import { useEffect, useState } from "react";

import { useServices } from "./useServices";

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void screenReader.isEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) setIsEnabled(true);
    });
    return screenReader.addListener(setIsEnabled);
  }, [screenReader]);

  return isEnabled;
}
