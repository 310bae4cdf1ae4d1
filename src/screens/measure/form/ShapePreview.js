import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Card, Text } from "../../../components";
import { formatArea, formatDimensions, formatLength } from "../../../domain/measurement/describeMeasurement";
import { createDimensionField, previewMeasurement } from "../../../domain/measurement/measurementForm";
import { hasArea } from "../../../domain/measurement/measurementTotals";
import { TYPED_METHODS } from "../../../domain/measurement/shapes";
import { radii, spacing, tones } from "../../../theme";
import { DotGrid } from "../DotGrid";
import { GlowingOutline } from "../GlowingOutline";
import { useLayoutSize } from "../useLayoutSize";
import { createPreviewLayout, PREVIEW_HEIGHT, SAMPLE_DIMENSIONS } from "./previewLayout";

const ANCHOR_SIZE = { width: 260, height: 80 };
const MAX_LARGE_READOUT_LENGTH = 11;
const MAX_MEDIUM_READOUT_LENGTH = 13;
const MAX_FONT_SCALE = 1.15;

/** Centers its children on a point of the preview. */
function Anchor({ x, y, children }) {
  return (
    <View style={[styles.anchor, { left: x - ANCHOR_SIZE.width / 2, top: y - ANCHOR_SIZE.height / 2 }]}>
      {children}
    </View>
  );
}

function DimensionPill({ method, name, text, unitSystem, color }) {
  const { data: dimension } = createDimensionField(method, name, unitSystem).safeParse(text);
  return (
    <View style={[styles.pill, { backgroundColor: dimension ? color : tones.neutral.background }]}>
      <Text
        variant="label"
        color={dimension ? "textOnColor" : tones.neutral.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {dimension ? formatDimensions([dimension], unitSystem) : TYPED_METHODS[method].dimensions[name]}
      </Text>
    </View>
  );
}

function getReadoutVariant({ length }) {
  if (length <= MAX_LARGE_READOUT_LENGTH) return "amount";
  return length <= MAX_MEDIUM_READOUT_LENGTH ? "heading" : "small";
}

function Readout({ measurement: { area, perimeter }, unitSystem }) {
  const text = area ? formatArea(area, unitSystem) : formatDimensions([perimeter], unitSystem);
  return (
    <>
      <Text variant={getReadoutVariant(text)} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
      {area && perimeter ? (
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatLength(perimeter, unitSystem)} around
        </Text>
      ) : null}
    </>
  );
}

/** Draws what the form describes as it is typed. A walk has nothing typed, so `savedMeasurement` is drawn. */
export function ShapePreview({ form, savedMeasurement, unitSystem, palette }) {
  const values = useWatch({ control: form.control });
  const [{ width }, onLayout] = useLayoutSize();
  const { method } = values;
  const measurement = method === "walk" ? savedMeasurement : previewMeasurement(values, unitSystem);
  const layout = createPreviewLayout(measurement ?? { method, ...SAMPLE_DIMENSIONS[method] }, width);

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <Svg width={width} height={PREVIEW_HEIGHT}>
        <DotGrid width={width} height={PREVIEW_HEIGHT} />
        <GlowingOutline
          path={layout.path}
          color={palette.outline}
          isDashed={hasArea(values) && values.parentMeasurementId !== null}
        />
        {layout.guide ? <Path d={layout.guide} stroke={palette.solid} strokeWidth={1.5} strokeDasharray="4 4" /> : null}
      </Svg>
      {layout.labels.map(({ name, x, y }) => (
        <Anchor key={name} x={x} y={y}>
          <DimensionPill
            method={method}
            name={name}
            text={values[name]}
            unitSystem={unitSystem}
            color={palette.solid}
          />
        </Anchor>
      ))}
      {measurement ? (
        <Anchor {...layout.readout}>
          <Readout measurement={measurement} unitSystem={unitSystem} />
        </Anchor>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: PREVIEW_HEIGHT, padding: 0, overflow: "hidden" },
  anchor: { position: "absolute", ...ANCHOR_SIZE, alignItems: "center", justifyContent: "center" },
  pill: { paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radii.chip },
});
