import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, fonts, radii, spacing } from "../../theme";
import { MAX_FONT_SCALE } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { IconButton } from "../buttons/IconButton";

const DEBOUNCE_MS = 200;

/** Holds the typed text, and calls `onChange` when typing pauses, so that a key renders only this field. */
export function SearchField({ value, onChange, placeholder, ...inputProps }) {
  const [pendingText, setPendingText] = useState(null);
  const text = pendingText ?? value;

  function submitText(nextText) {
    setPendingText(null);
    onChange(nextText);
  }

  const submitPendingText = useEffectEvent(() => submitText(pendingText));
  useEffect(() => {
    if (pendingText === null) return undefined;
    const timeoutId = setTimeout(() => submitPendingText(), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingText]);

  return (
    <View style={styles.box}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={setPendingText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {text ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => submitText("")}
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
