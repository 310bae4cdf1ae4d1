import { StyleSheet, View } from "react-native";

import { Icon, Row, SegmentedControl, Stack, Touchable } from "../../components";
import { radii, spacing } from "../../theme";
import { inkColors } from "../../theme/inkColors";

const TOOL_OPTIONS = [
  { value: "shape", label: "Bed", icon: "ellipse-outline" },
  { value: "line", label: "Line", icon: "pencil-outline" },
  { value: "label", label: "Label", icon: "text-outline" },
  { value: "eraser", label: "Erase", icon: "backspace-outline" },
];

const COLOR_LABELS = { brown: "Brown", green: "Green", gray: "Gray", blue: "Blue", red: "Red", black: "Black" };

function ColorSwatch({ color, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={COLOR_LABELS[color]}
      haptic="toggle"
      onPress={onPress}
      style={[styles.swatch, isSelected && { borderColor: inkColors[color] }]}
    >
      <View style={[styles.ink, { backgroundColor: inkColors[color] }]}>
        {isSelected && <Icon name="checkmark" size={18} color="textOnColor" />}
      </View>
    </Touchable>
  );
}

export function SketchToolbar({ tool, onChangeTool, color, onChangeColor }) {
  return (
    <Stack gap={spacing.sm}>
      <SegmentedControl label="Tool" isLabelHidden options={TOOL_OPTIONS} value={tool} onChange={onChangeTool} />
      <View role="radiogroup" aria-label="Color">
        <Row gap={0} justify="space-around">
          {Object.keys(COLOR_LABELS).map((key) => (
            <ColorSwatch key={key} color={key} isSelected={key === color} onPress={() => onChangeColor(key)} />
          ))}
        </Row>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { padding: 3, borderWidth: 2, borderColor: "transparent", borderRadius: radii.pill },
  ink: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
