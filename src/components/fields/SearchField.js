import { StyleSheet, TextInput, View } from "react-native";
import { colors, fonts, radii, spacing } from "../../theme";
import { Icon } from "../basics/Icon";
import { IconButton } from "../buttons/IconButton";

export function SearchField({ value, onChange, placeholder, style, ...inputProps }) {
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => onChange("")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: radii.track,
    backgroundColor: colors.track,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
