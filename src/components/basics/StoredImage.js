import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useDevice } from "../../state/DeviceProvider";

/** Shows a file by its path relative to the document directory. */
export function StoredImage({ relativePath, label, contentFit = "cover", style }) {
  const { files } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ["displayUri", relativePath],
    queryFn: () => files.getDisplayUri(files.getDocumentUri(relativePath)),
    staleTime: Infinity,
  });
  return (
    <Image
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ""}
      source={uri ? { uri } : null}
      recyclingKey={relativePath}
      contentFit={contentFit}
      style={style}
    />
  );
}
