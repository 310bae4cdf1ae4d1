import { StyleSheet } from "react-native";

import { cardSurface, StoredImage, Text, Touchable } from "../../components";
import { colors, radii, spacing } from "../../theme";

/** A thumbnail above its caption. `placeholder` stands in for a missing caption; `children` overlay the image. */
export function PhotoTile({ photo, placeholder, children, ...touchableProps }) {
  const isSketch = photo.kind === "sketch";

  return (
    <Touchable style={[cardSurface, styles.tile]} {...touchableProps}>
      <StoredImage
        relativePath={photo.thumbnailPath}
        contentFit={isSketch ? "contain" : "cover"}
        style={isSketch ? styles.sketch : styles.photo}
      />
      <Text variant="label" color={photo.caption ? "text" : "textSecondary"} numberOfLines={2} style={styles.caption}>
        {photo.caption || placeholder}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.xs },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.button, backgroundColor: colors.track },
  sketch: { aspectRatio: 1 },
  caption: { padding: spacing.sm },
});
