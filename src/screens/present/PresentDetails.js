import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Card, Stack, StoredImage, Text } from "../../components";
import { radii, spacing } from "../../theme";

const PHOTO_WIDTH = 260;

function TextCard({ title, text }) {
  if (text === "") return null;
  return (
    <Card>
      <Text role="heading" variant="large" weight="bold">
        {title}
      </Text>
      <Text variant="large">{text}</Text>
    </Card>
  );
}

function PhotoStrip({ photos }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.photos}>
      {photos.map(({ id, kind, relativePath, caption }) => (
        <Stack key={id} gap={spacing.xs} style={styles.photoColumn}>
          <StoredImage
            relativePath={relativePath}
            label={caption || (kind === "sketch" ? "Sketch" : "Photo")}
            contentFit={kind === "sketch" ? "contain" : "cover"}
            style={styles.photo}
          />
          <Text color="textSecondary">
            {kind === "pastWork" ? `Our past work${caption && `: ${caption}`}` : caption}
          </Text>
        </Stack>
      ))}
    </ScrollView>
  );
}

/** The parts of an estimate that no tick changes. */
export const PresentDetails = memo(function PresentDetails({ scopeText, paymentTerms, warranty, photos }) {
  return (
    <>
      <TextCard title="What we will do" text={scopeText} />
      {photos.length > 0 ? <PhotoStrip photos={photos} /> : null}
      <TextCard title="Payment terms" text={paymentTerms} />
      <TextCard title="Plant warranty" text={warranty} />
    </>
  );
});

const styles = StyleSheet.create({
  photos: { gap: spacing.md },
  photoColumn: { width: PHOTO_WIDTH },
  photo: { width: PHOTO_WIDTH, aspectRatio: 4 / 3, borderRadius: radii.card },
});
