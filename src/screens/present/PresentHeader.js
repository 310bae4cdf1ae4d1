import { memo } from "react";
import { StyleSheet } from "react-native";

import { IconButton, IconTile, ScreenHeader, StoredImage } from "../../components";
import { colors, radii, sizes } from "../../theme";

function describeCredentials({ isLicensed, isInsured }) {
  if (isLicensed) return isInsured ? "Licensed and insured" : "Licensed";
  return isInsured ? "Insured" : null;
}

export const PresentHeader = memo(function PresentHeader({ business, navigation }) {
  const logo = business.logoPath ? (
    <StoredImage relativePath={business.logoPath} label="Logo" contentFit="contain" style={styles.logo} />
  ) : (
    <IconTile icon="leaf" color="green" />
  );
  return (
    <ScreenHeader
      left={logo}
      title={business.name}
      subtitle={describeCredentials(business)}
      right={<IconButton icon="lock-closed-outline" label="Leave customer view" onPress={() => navigation.goBack()} />}
    />
  );
});

const styles = StyleSheet.create({
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.track,
    backgroundColor: colors.card,
  },
});
