import { useId, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { recordFieldFocus } from "../../state/fieldFocusStore";
import { colors, fonts, spacing, textVariants } from "../../theme";
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { getInputBoxStyle } from "./FieldFrame";

function Affix({ children, ...props }) {
  return (
    <Text aria-hidden variant="subhead" weight="semibold" color="textSecondary" {...props}>
      {children}
    </Text>
  );
}

/** Positions the affixes around a centered value by laying out an invisible copy of that value between them. */
function CenteredAffixes({ text, prefix, unit }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.overlayLine}>
        <Affix align="right" numberOfLines={1} style={styles.centeredAffix}>
          {prefix}
        </Affix>
        <Text variant="number" numberOfLines={1} style={styles.invisibleValue}>
          {text}
        </Text>
        <Affix numberOfLines={1} style={styles.centeredAffix}>
          {unit}
        </Affix>
      </View>
    </View>
  );
}

/** The bordered text input inside every typed field. The return key calls `onNext`, or else `onSubmit`. */
export function InputBox({
  ref,
  fieldId,
  label,
  value,
  onChange,
  error,
  icon,
  prefix,
  unit,
  isLarge,
  isMultiline,
  onNext,
  onSubmit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const defaultFieldId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  function handleFocus() {
    // iOS applies selectTextOnFocus only in its focus command, which autoFocus does not use.
    if (Platform.OS === "ios" && inputProps.selectTextOnFocus && value) inputRef.current.setSelection(0, value.length);
    setIsFocused(true);
    recordFieldFocus(fieldId ?? defaultFieldId);
    onFocus?.();
  }

  const returnKeyProps = {
    enterKeyHint: onNext ? "next" : "done",
    submitBehavior: onNext ? "submit" : "blurAndSubmit",
    blurOnSubmit: !onNext,
    onSubmitEditing: () => (onNext ?? onSubmit)?.(),
  };

  return (
    <View style={[getInputBoxStyle({ isActive: isFocused, error }), style]}>
      {icon ? <Icon name={icon} size={19} color="textSecondary" style={styles.icon} /> : null}
      {prefix && !isLarge ? <Affix style={styles.prefix}>{prefix}</Affix> : null}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ""}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        multiline={isMultiline}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={[
          styles.input,
          prefix && !isLarge && styles.afterPrefix,
          isLarge && styles.large,
          isMultiline && styles.multiline,
        ]}
        {...(isMultiline ? {} : returnKeyProps)}
        {...inputProps}
      />
      {unit && !isLarge ? <Affix style={styles.unit}>{unit}</Affix> : null}
      {isLarge ? <CenteredAffixes text={value || inputProps.placeholder} prefix={prefix} unit={unit} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  afterPrefix: { paddingLeft: spacing.xs },
  large: {
    minHeight: 56,
    paddingVertical: spacing.xs,
    fontFamily: textVariants.number.fontFamily,
    fontSize: textVariants.number.fontSize,
    letterSpacing: textVariants.number.letterSpacing,
    textAlign: "center",
  },
  multiline: { minHeight: 104, fontSize: 16, lineHeight: 22, textAlignVertical: "top" },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
  prefix: { paddingLeft: 14 },
  unit: { paddingRight: 14 },
  overlay: { position: "absolute", inset: 0, justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
  overlayLine: { flexDirection: "row", alignItems: "baseline", gap: 5 },
  centeredAffix: { flex: 1 },
  invisibleValue: { flexShrink: 1, opacity: 0 },
});
