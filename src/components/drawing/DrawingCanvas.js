import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { useStore } from "zustand";

import { createLabel, DRAWING_WIDTH, findElementNear } from "../../domain/drawing/drawingGeometry";
import { exportDrawing } from "../../services/media/exportDrawing";
import { useServiceRunner } from "../../state/ServiceProvider";
import { DrawingElement } from "./DrawingElement";
import { useDrawingGesture } from "./useDrawingGesture";

function ActiveStroke({ strokeStore, color }) {
  const { points } = useStore(strokeStore);
  return points.length > 0 ? <DrawingElement element={{ type: "line", color, points }} /> : null;
}

/**
 * A finger drawing surface that fills its parent's width. It holds its own elements, so a stroke in progress renders
 * nothing outside it. `children` are drawn under the ink and are not exported.
 *
 * `tool` is "line", "shape", "label" (calls `promptLabelText`) or "eraser".
 * `onChange(elements, { isUndoable })` runs after each finished change. The ref has `undo`, `clear` and `exportPng`.
 */
export function DrawingCanvas({
  ref,
  aspectRatio,
  accessibilityLabel,
  initialElements = [],
  tool = "line",
  color = "black",
  promptLabelText,
  onChange,
  children,
}) {
  const runService = useServiceRunner();
  const svgRef = useRef(null);
  const [history, setHistory] = useState([initialElements]);
  const elements = history.at(-1);
  const drawingHeight = Math.round(DRAWING_WIDTH / aspectRatio);
  const isStrokeTool = tool === "line" || tool === "shape";

  function changeHistory(nextHistory) {
    setHistory(nextHistory);
    onChange(nextHistory.at(-1), { isUndoable: nextHistory.length > 1 });
  }

  const commitElements = (nextElements) => changeHistory([...history, nextElements]);

  async function applyTool(points) {
    if (isStrokeTool) {
      commitElements([...elements, { type: tool, color, points }]);
    } else if (tool === "eraser") {
      const erasedElements = new Set(points.map((point) => findElementNear(elements, point)));
      const remainingElements = elements.filter((element) => !erasedElements.has(element));
      if (remainingElements.length < elements.length) commitElements(remainingElements);
    } else {
      const text = await promptLabelText();
      if (text) commitElements([...elements, createLabel({ text, color, point: points.at(-1), drawingHeight })]);
    }
  }

  const { gesture, strokeStore, handleLayout } = useDrawingGesture({ drawingHeight, onStrokeEnd: applyTool });

  useImperativeHandle(ref, () => ({
    undo: () => history.length > 1 && changeHistory(history.slice(0, -1)),
    clear: () => commitElements([]),
    exportPng: () => runService(exportDrawing, { svg: svgRef.current }),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.surface, { aspectRatio }]}
      >
        {children}
        <View style={styles.ink}>
          <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${drawingHeight}`}>
            {elements.map((element, index) => (
              <DrawingElement key={index} element={element} />
            ))}
            {isStrokeTool ? <ActiveStroke strokeStore={strokeStore} color={color} /> : null}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { width: "100%" },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
