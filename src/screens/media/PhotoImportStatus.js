import { Button, Card, getErrorMessage, Notice, ProgressBar, Row, Stack, Text } from "../../components";
import { useDevice } from "../../state/DeviceProvider";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/text";

function ImportProgress({ completedCount, totalCount }) {
  return (
    <Card>
      <Text variant="label" aria-live="polite">
        Saving photo {completedCount + 1} of {totalCount}
      </Text>
      <ProgressBar fraction={completedCount / totalCount} label="Saving photos" />
    </Card>
  );
}

function ImportFailures({ failures, retryFailures, dismissFailures }) {
  return (
    <Stack gap={spacing.sm}>
      <Notice
        tone="red"
        icon="alert-circle"
        title={`${formatCount(failures.length, "photo")} could not be saved`}
        message={getErrorMessage(failures[0].error)}
      />
      <Row isEven>
        <Button title="Skip" variant="neutral" size="small" onPress={dismissFailures} />
        <Button title="Try again" variant="tinted" size="small" onPress={retryFailures} />
      </Row>
    </Stack>
  );
}

/** The denied, saving and failed states of a `usePhotoImport` result. */
export function PhotoImportStatus({ photoImport }) {
  const { links } = useDevice();
  const { isCameraDenied, progress, failures } = photoImport;

  return (
    <>
      {isCameraDenied && (
        <Notice
          tone="amber"
          icon="camera"
          title="Camera access is off"
          message="Allow the camera in Settings, or choose photos from your gallery."
          action={{ title: "Open Settings", onPress: () => links.openSettings() }}
        />
      )}
      {progress && <ImportProgress {...progress} />}
      {failures.length > 0 && <ImportFailures {...photoImport} />}
    </>
  );
}
