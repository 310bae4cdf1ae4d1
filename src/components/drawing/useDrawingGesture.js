import { useState } from "react";
import { usePanGesture } from "react-native-gesture-handler";
import { createStore } from "zustand";

import { appendPoint, DRAWING_WIDTH } from "../../domain/drawing/drawingGeometry";
import { clampValue } from "../../utils/clampValue";

/**
 * Tracks one finger in drawing coordinates, and calls `onStrokeEnd(points)` when it lifts. The stroke in progress is
 * in `strokeStore`, so that a new point renders only what subscribes to it.
 */
export function useDrawingGesture({ drawingHeight, onStrokeEnd }) {
  const [layoutWidth, setLayoutWidth] = useState(DRAWING_WIDTH);
  const [strokeStore] = useState(() => createStore(() => ({ points: [] })));

  function addPoint({ x, y }) {
    const scale = DRAWING_WIDTH / layoutWidth;
    const point = [clampValue(x * scale, 0, DRAWING_WIDTH), clampValue(y * scale, 0, drawingHeight)];
    strokeStore.setState(({ points }) => ({ points: appendPoint(points, point.map(Math.round)) }));
  }

  function finishStroke() {
    const { points } = strokeStore.getState();
    strokeStore.setState({ points: [] });
    if (points.length > 0) onStrokeEnd(points);
  }

  const gesture = usePanGesture({
    testID: "drawing",
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: finishStroke,
  });

  return { gesture, strokeStore, handleLayout: (event) => setLayoutWidth(event.nativeEvent.layout.width) };
}
