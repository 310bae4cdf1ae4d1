import { useNavigation } from "@react-navigation/native";

import { ActionTile, ActionTileRow, CardList, EmptyState, ListRow, ScreenScroll } from "../../components";
import { PhotoImportStatus } from "./PhotoImportStatus";
import { PhotoSection } from "./PhotoSection";
import { usePhotoImport } from "./usePhotoImport";

export function MediaTab({ record }) {
  const navigation = useNavigation();
  const estimateId = record.estimate.id;
  const photoImport = usePhotoImport({ estimateId, kind: "site" });
  const { importPhotos } = photoImport;

  const listPhotos = (kind) => record.photos.filter((photo) => photo.kind === kind);
  const openPhoto = (photo) => navigation.navigate("Photo", { photoId: photo.id });
  const openSketch = (photo) => navigation.navigate("Sketch", { estimateId, photoId: photo?.id });
  const openPastWork = () => navigation.navigate("PastWork", { estimateId });

  return (
    <ScreenScroll>
      <ActionTileRow>
        <ActionTile title="Camera" icon="camera-outline" color="green" onPress={() => importPhotos("camera")} />
        <ActionTile title="Gallery" icon="image-outline" color="blue" onPress={() => importPhotos("gallery")} />
        <ActionTile title="Sketch" icon="brush-outline" color="indigo" onPress={() => openSketch()} />
      </ActionTileRow>
      <CardList>
        <ListRow
          title="Pick past work"
          label="Pick past work"
          icon="ribbon-outline"
          iconColor="amber"
          hasChevron
          onPress={openPastWork}
        />
      </CardList>
      <PhotoImportStatus photoImport={photoImport} />
      {record.photos.length === 0 && (
        <EmptyState
          isCompact
          illustration="media"
          title="Show them the job"
          message="Photograph the site, sketch the beds and paths, or add work you are proud of. It all prints with the estimate."
        />
      )}
      <PhotoSection
        title="Site photos"
        noun="Site photo"
        placeholder="Add a caption"
        photos={listPhotos("site")}
        onPressPhoto={openPhoto}
      />
      <PhotoSection
        title="Sketches"
        noun="Sketch"
        placeholder="Tap to edit"
        photos={listPhotos("sketch")}
        onPressPhoto={openSketch}
      />
      <PhotoSection
        title="Past work"
        noun="Past work photo"
        placeholder="Add a caption"
        photos={listPhotos("pastWork")}
        onPressPhoto={openPhoto}
      />
    </ScreenScroll>
  );
}
