import { useRef, useState } from "react";
import { getErrorMessage } from "../dialogs/messageDialogs";
import { TextField } from "./TextField";

/**
 * Saves each edit that `schema` accepts. There is no debounce, so unmounting loses nothing; edits made during a save
 * are coalesced into the next one. Text that is invalid or failed to save stays in the field, with its message.
 */
export function AutosaveField({ as: Field = TextField, value, schema, onSave, ...props }) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const [validationError, setValidationError] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const queueRef = useRef({ isRunning: false, edit: null });
  const error = validationError ?? saveError;

  if (value !== previousValue) {
    setPreviousValue(value);
    if (!isFocused && !isSaving && !error) setText(value);
  }

  async function saveQueuedEdits() {
    const queue = queueRef.current;
    if (queue.isRunning) return;
    queue.isRunning = true;
    setIsSaving(true);
    while (queue.edit) {
      const saveEdit = queue.edit;
      queue.edit = null;
      try {
        await saveEdit();
        setSaveError(null);
      } catch (cause) {
        setSaveError(`Not saved. ${getErrorMessage(cause)}`);
      }
    }
    queue.isRunning = false;
    setIsSaving(false);
  }

  function changeText(nextText) {
    const result = schema.safeParse(nextText);
    setText(nextText);
    setValidationError(result.success ? null : result.error.issues[0].message);
    if (!result.success) return;
    queueRef.current.edit = () => onSave(result.data);
    saveQueuedEdits();
  }

  function handleBlur() {
    setIsFocused(false);
    if (saveError) changeText(text);
  }

  return (
    <Field
      value={text}
      onChange={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      error={error}
      {...props}
    />
  );
}
