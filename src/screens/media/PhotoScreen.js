import { StyleSheet } from "react-native";

import { AutosaveField, Button, IconButton, QueryScreen, Screen, showConfirm, StoredImage } from "../../components";
import { createTextField } from "../../domain/fields";
import { deletePhoto, getPhoto, setPhotoCaption } from "../../services/media/photos";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { colors, radii } from "../../theme";

const CAPTION_SCHEMA = createTextField();

function getDeleteConfirmation({ kind, estimateId }) {
  if (kind === "site") {
    return { title: "Delete this photo?", message: "This cannot be undone.", confirmTitle: "Delete" };
  }
  if (estimateId) {
    return { title: "Take it off this estimate?", message: "It stays in your past work.", confirmTitle: "Take off" };
  }
  return {
    title: "Delete from past work?",
    message: "Estimates that already show it keep it.",
    confirmTitle: "Delete",
  };
}

export function PhotoScreen({ navigation, route }) {
  const { photoId } = route.params;
  const runService = useServiceRunner();
  const query = useServiceQuery(getPhoto, { photoId });

  async function confirmDelete(photo) {
    if (!(await showConfirm({ ...getDeleteConfirmation(photo), icon: "trash", isDestructive: true }))) return;
    await runService(deletePhoto, { photoId });
    navigation.goBack();
  }

  return (
    <QueryScreen query={query} title="Photo">
      {(photo) => (
        <Screen
          title={photo.kind === "site" ? "Site photo" : "Past work"}
          headerRight={
            <IconButton icon="trash-outline" color="red" label="Delete photo" onPress={() => confirmDelete(photo)} />
          }
          bottomBar={<Button title="Done" onPress={() => navigation.goBack()} />}
        >
          <StoredImage relativePath={photo.relativePath} label="Photo" contentFit="contain" style={styles.photo} />
          <AutosaveField
            label="Caption"
            placeholder={photo.kind === "site" ? "Front bed, looking north" : "Paver patio, Maple Street"}
            hint="Prints under the photo."
            value={photo.caption}
            schema={CAPTION_SCHEMA}
            onSave={(caption) => runService(setPhotoCaption, { photoId, caption })}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.text },
});
