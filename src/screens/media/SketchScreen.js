import { useRef, useState } from "react";

import {
  Button,
  IconButton,
  QueryScreen,
  Row,
  Screen,
  showConfirm,
  showPrompt,
  useDiscardGuard,
} from "../../components";
import { createTextField } from "../../domain/fields";
import { deletePhoto, getPhoto } from "../../services/media/photos";
import { saveSketch } from "../../services/media/saveSketch";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { SketchPaper } from "./SketchPaper";
import { SketchToolbar } from "./SketchToolbar";

const LABEL_SCHEMA = createTextField({ requiredMessage: "Type the label", maxLength: 30 });

const TOOL_HINTS = {
  shape: "Trace around a bed or patio",
  line: "Draw a path, wall or fence",
  label: "Tap where the label goes",
  eraser: "Tap a line or label to erase it",
};

function promptLabelText() {
  return showPrompt({ title: "Add a label", label: "Label", confirmTitle: "Add", schema: LABEL_SCHEMA, icon: "text" });
}

function SketchEditor({ navigation, estimateId, photoId, initialElements }) {
  const runService = useServiceRunner();
  const canvasRef = useRef(null);
  const [tool, setTool] = useState("shape");
  const [color, setColor] = useState("brown");
  const [{ elements, isUndoable }, setDrawing] = useState({ elements: initialElements, isUndoable: false });
  const allowLeaving = useDiscardGuard(isUndoable);

  function closeScreen() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveAndClose() {
    const pngUri = await canvasRef.current.exportPng();
    await runService(saveSketch, { estimateId, photoId, drawing: elements, pngUri });
    closeScreen();
  }

  async function confirmDelete() {
    const isConfirmed = await showConfirm({
      title: "Delete this sketch?",
      message: "This cannot be undone.",
      confirmTitle: "Delete",
      icon: "trash",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runService(deletePhoto, { photoId });
    closeScreen();
  }

  return (
    <Screen
      title="Sketch"
      subtitle={TOOL_HINTS[tool]}
      header="close"
      layout="fixed"
      headerRight={
        photoId && <IconButton icon="trash-outline" color="red" label="Delete sketch" onPress={confirmDelete} />
      }
      bottomBar={
        <Row isEven>
          <Button
            title="Undo"
            icon="arrow-undo"
            variant="neutral"
            isDisabled={!isUndoable}
            onPress={() => canvasRef.current.undo()}
          />
          <Button title="Save sketch" haptic="save" isDisabled={elements.length === 0} onPress={saveAndClose} />
        </Row>
      }
    >
      <SketchPaper
        ref={canvasRef}
        isBlank={elements.length === 0}
        initialElements={initialElements}
        tool={tool}
        color={color}
        promptLabelText={promptLabelText}
        onChange={(nextElements, history) => setDrawing({ elements: nextElements, isUndoable: history.isUndoable })}
      />
      <SketchToolbar tool={tool} onChangeTool={setTool} color={color} onChangeColor={setColor} />
    </Screen>
  );
}

/** Draws a new sketch for `estimateId`, or edits the sketch `photoId`. */
export function SketchScreen({ navigation, route }) {
  const { estimateId, photoId } = route.params;
  const query = useServiceQuery(getPhoto, { photoId }, { isEnabled: Boolean(photoId) });
  const editorProps = { navigation, estimateId, photoId };

  if (!photoId) return <SketchEditor {...editorProps} initialElements={[]} />;
  return (
    <QueryScreen query={query} title="Sketch" header="close">
      {(photo) => <SketchEditor {...editorProps} initialElements={photo.drawing} />}
    </QueryScreen>
  );
}
