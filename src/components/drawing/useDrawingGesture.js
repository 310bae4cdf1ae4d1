import { useRef, useState } from "react";
import { usePanGesture } from "react-native-gesture-handler";

import { appendPoint, clampValue, DRAWING_WIDTH } from "../../domain/drawing/drawingGeometry";

/** Tracks one finger in drawing coordinates, and calls `onStrokeEnd(points)` when it lifts. */
export function useDrawingGesture({ drawingHeight, onStrokeEnd }) {
  const [layoutWidth, setLayoutWidth] = useState(DRAWING_WIDTH);
  const [activePoints, setActivePoints] = useState([]);
  // Several events can arrive between two renders, so the handlers read the ref.
  const pointsRef = useRef([]);

  function addPoint({ x, y }) {
    const scale = DRAWING_WIDTH / layoutWidth;
    const point = [clampValue(x * scale, 0, DRAWING_WIDTH), clampValue(y * scale, 0, drawingHeight)];
    pointsRef.current = appendPoint(pointsRef.current, point.map(Math.round));
    setActivePoints(pointsRef.current);
  }

  function finishStroke() {
    const points = pointsRef.current;
    pointsRef.current = [];
    setActivePoints([]);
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

  return { gesture, activePoints, handleLayout: (event) => setLayoutWidth(event.nativeEvent.layout.width) };
}
