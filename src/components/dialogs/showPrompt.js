import { useState } from "react";
import { StyleSheet } from "react-native";
import { openDialog } from "../../state/dialogStore";
import { spacing } from "../../theme";
import { Row } from "../basics/Row";
import { Button } from "../buttons/Button";
import { NumberField } from "../fields/NumberField";
import { TextField } from "../fields/TextField";
import { DialogHeading } from "./DialogHeading";

function PromptDialog({ heading, initialValue = "", confirmTitle = "Save", schema, isNumeric, fieldProps, onClose }) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const Field = isNumeric ? NumberField : TextField;

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitText() {
    const result = schema ? schema.safeParse(text) : { success: true, data: text.trim() };
    if (result.success) onClose(result.data);
    else setError(result.error.issues[0].message);
  }

  return (
    <>
      <DialogHeading {...heading} />
      <Field autoFocus value={text} onChange={changeText} onSubmit={submitText} error={error} {...fieldProps} />
      <Row gap={spacing.sm} isWrapping>
        <Button title="Cancel" variant="neutral" onPress={() => onClose(null)} style={styles.cancel} />
        <Button title={confirmTitle} onPress={submitText} style={styles.confirm} />
      </Row>
    </>
  );
}

/** Resolves with the text as parsed by `schema`, or with null when cancelled. Other options go to the field. */
export function showPrompt({ title, message, icon, initialValue, confirmTitle, schema, isNumeric, ...fieldProps }) {
  return openDialog(PromptDialog, {
    title,
    hasInput: true,
    heading: { title, message, icon },
    initialValue,
    confirmTitle,
    schema,
    isNumeric,
    fieldProps,
  });
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 3, maxWidth: "100%" },
});
