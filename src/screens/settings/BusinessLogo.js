import { StyleSheet } from "react-native";
import { IconTile, StoredImage } from "../../components";
import { radii } from "../../theme";

const LOGO_SIZE = 52;

export function BusinessLogo({ relativePath, fallbackIcon }) {
  if (!relativePath) return <IconTile icon={fallbackIcon} size={LOGO_SIZE} />;
  return <StoredImage relativePath={relativePath} label="Your logo" contentFit="contain" style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: radii.chip },
});
