import { useEffect, useRef, useState } from "react";
import { Platform, type TextInput } from "react-native";

import {
  countPresetNameCharacters,
  findPresetNameError,
  MAX_PRESET_NAME_LENGTH,
} from "@/domain/presets/presetNames";

import { Button } from "../../ui/Button";
import { formatCount } from "../../ui/formatting";
import { TextField } from "../../ui/TextField";
import { MOTION_MS } from "../../ui/tokens";

/** A name that is too long is reported while it is typed. An empty one is reported only after a submit. */
function getErrorMessage(name: string, wasSubmitted: boolean): string | undefined {
  const error = findPresetNameError(name);
  if (error === "tooLong") {
    const excess = formatCount(countPresetNameCharacters(name) - MAX_PRESET_NAME_LENGTH, "character");
    return `That's ${excess} over the limit of ${MAX_PRESET_NAME_LENGTH}.`;
  }
  return error === "empty" && wasSubmitted ? "Give your patch a name." : undefined;
}

/** On Android, `autoFocus` runs before the sheet's window can take the keyboard, which then stays closed. */
function useSheetAutoFocus() {
  const ref = useRef<TextInput>(null);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const timer = setTimeout(() => ref.current?.focus(), MOTION_MS.slow);
    return () => clearTimeout(timer);
  }, []);

  return { ref, autoFocus: Platform.OS !== "android" };
}

type PresetNameFormProps = {
  initialName: string;
  submitLabel: string;
  /** Resolves to false when the write fails. The form then stays open with its text. */
  onSubmit: (name: string) => Promise<boolean>;
  onCancel: () => void;
};

export function PresetNameForm({ initialName, submitLabel, onSubmit, onCancel }: PresetNameFormProps) {
  const [name, setName] = useState(initialName);
  const [status, setStatus] = useState<"editing" | "invalid" | "saving" | "failed">("editing");
  const focusProps = useSheetAutoFocus();
  const writeErrorMessage = status === "failed" ? "That didn't save. Try again." : undefined;

  async function submitName() {
    if (status === "saving") return;
    if (findPresetNameError(name)) return setStatus("invalid");
    setStatus("saving");
    if (!(await onSubmit(name))) setStatus("failed");
  }

  return (
    <>
      <TextField
        label="Patch name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        errorMessage={getErrorMessage(name, status !== "editing") ?? writeErrorMessage}
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        {...focusProps}
      />
      <Button label={submitLabel} isBusy={status === "saving"} onPress={submitName} />
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </>
  );
}
