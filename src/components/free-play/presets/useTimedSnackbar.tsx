import { useEffect, useState, type ComponentProps } from "react";

import { Snackbar } from "../../ui/Snackbar";

/** Long enough to reach the action with a screen reader. */
const VISIBLE_MS = 10_000;

type SnackbarContent = ComponentProps<typeof Snackbar>;

/** Shows one message at a time, until its action runs or its time is up. The caller renders `snackbar`. */
export function useTimedSnackbar() {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) return;
    const timer = setTimeout(() => setContent(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [content]);

  function runAction() {
    setContent(null);
    content?.onAction();
  }

  return {
    snackbar: content && <Snackbar key={content.message} {...content} onAction={runAction} />,
    showSnackbar: (nextContent: SnackbarContent) => setContent(nextContent),
  };
}
