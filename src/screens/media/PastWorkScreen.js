import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  Button,
  Checkbox,
  EmptyState,
  listContentStyle,
  NO_SCROLL_ANCHOR,
  QueryPlaceholder,
  Row,
  Screen,
  Stack,
} from "../../components";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { listPastWorkPhotos, setPastWorkPicked } from "../../services/media/pastWork";
import { useServiceRunner } from "../../state/ServiceProvider";
import { usePagedServiceQuery, useServiceQuery } from "../../state/useServiceQuery";
import { colors, radii, spacing } from "../../theme";
import { PhotoImportStatus } from "./PhotoImportStatus";
import { PhotoTile } from "./PhotoTile";
import { usePhotoImport } from "./usePhotoImport";

const CELL_PADDING = spacing.md / 2;

const EMPTY_STATE = (
  <EmptyState
    illustration="media"
    title="No past work yet"
    message="Add photos of finished jobs once, then pick the right ones for each estimate."
  />
);

const LinkTile = memo(function LinkTile({ photo, label }) {
  const navigation = useNavigation();
  const openPhoto = () => navigation.navigate("Photo", { photoId: photo.id });
  return <PhotoTile photo={photo} label={label} placeholder="Add a caption" onPress={openPhoto} />;
});

const PickableTile = memo(function PickableTile({ photo, label, estimateId, isPicked }) {
  const runService = useServiceRunner();
  return (
    <PhotoTile
      photo={photo}
      label={label}
      placeholder="No caption"
      role="checkbox"
      aria-checked={isPicked}
      haptic="toggle"
      onPress={() => runService(setPastWorkPicked, { estimateId, photoId: photo.id, isPicked: !isPicked })}
    >
      <View style={styles.checkbox}>
        <Checkbox isChecked={isPicked} />
      </View>
    </PhotoTile>
  );
});

/** The business's photos. With an `estimateId` a tap picks a photo for that estimate; without, it opens the photo. */
export function PastWorkScreen({ navigation, route }) {
  const estimateId = route.params?.estimateId ?? null;
  const isPicking = estimateId !== null;
  const photoImport = usePhotoImport({ estimateId, kind: "pastWork" });
  const query = usePagedServiceQuery(listPastWorkPhotos);
  const { data: record } = useServiceQuery(getEstimateRecord, { estimateId }, { isEnabled: isPicking });
  const pickedFileIds = record?.photos.filter(({ kind }) => kind === "pastWork").map(({ fileId }) => fileId) ?? [];

  function renderItem({ item: photo, index }) {
    const label = photo.caption || `Past work photo ${index + 1}`;
    const isPicked = pickedFileIds.includes(photo.fileId);
    return (
      <View style={styles.cell}>
        {isPicking ? (
          <PickableTile photo={photo} label={label} estimateId={estimateId} isPicked={isPicked} />
        ) : (
          <LinkTile photo={photo} label={label} />
        )}
      </View>
    );
  }

  return (
    <Screen
      title="Past work"
      subtitle={isPicking ? `${pickedFileIds.length} picked for this estimate` : "Photos you can add to any estimate"}
      layout="list"
      bottomBar={
        <Row isEven>
          <Button
            title="Add photos"
            icon="add"
            variant={isPicking ? "tinted" : "primary"}
            onPress={() => photoImport.importPhotos("gallery")}
          />
          {isPicking && <Button title="Done" onPress={() => navigation.goBack()} />}
        </Row>
      }
    >
      <Stack style={styles.status}>
        <PhotoImportStatus photoImport={photoImport} />
      </Stack>
      {query.items.length === 0 ? (
        <QueryPlaceholder query={query} empty={EMPTY_STATE} />
      ) : (
        <FlashList
          data={query.items}
          numColumns={2}
          renderItem={renderItem}
          keyExtractor={(photo) => photo.id}
          onEndReached={query.loadNextPage}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg },
  list: { ...listContentStyle, paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { flex: 1, padding: CELL_PADDING },
  checkbox: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    padding: 3,
    borderRadius: radii.track,
    backgroundColor: colors.card,
  },
});
