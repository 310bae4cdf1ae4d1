import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { FittedText } from "../basics/FittedText";
import { IconTile } from "../basics/IconTile";
import { Row } from "../basics/Row";
import { Stack } from "../basics/Stack";
import { Text } from "../basics/Text";
import { Card } from "./Card";

const TILE_SIZE = 48;

/** The headline of a tab's list. `figures` are strings, one to a line, and `children` follow below. */
export function SummaryCard({ caption, figures, icon, color, children }) {
  return (
    <Card>
      <Row>
        <Stack gap={0} style={styles.texts}>
          <Text variant="caption">{caption}</Text>
          {figures.map((figure) => (
            <FittedText key={figure} text={figure} variant="title" reservedWidth={TILE_SIZE + spacing.md} />
          ))}
        </Stack>
        <IconTile icon={icon} color={color} size={TILE_SIZE} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
