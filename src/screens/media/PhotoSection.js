import { StyleSheet, View } from "react-native";

import { Row, SectionHeader } from "../../components";
import { splitIntoChunks } from "../../utils/splitIntoChunks";
import { PhotoTile } from "./PhotoTile";

const COLUMN_COUNT = 2;

/** A titled grid of photos; nothing when there are none. `noun` names one of them for a screen reader. */
export function PhotoSection({ title, noun, placeholder, photos, onPressPhoto }) {
  if (photos.length === 0) return null;

  const cells = photos.map((photo, index) => (
    <View key={photo.id} style={styles.cell}>
      <PhotoTile
        photo={photo}
        placeholder={placeholder}
        label={[`${noun} ${index + 1}`, photo.caption].filter(Boolean).join(", ")}
        onPress={() => onPressPhoto(photo)}
      />
    </View>
  ));

  return (
    <>
      <SectionHeader title={title} />
      {splitIntoChunks(cells, COLUMN_COUNT).map((rowCells, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowCells}
          {rowCells.length < COLUMN_COUNT && <View style={styles.cell} />}
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
