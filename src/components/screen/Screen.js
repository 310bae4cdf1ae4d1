import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { isValidElement, useContext, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "../../theme";
import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from "../basics/fontScale";
import { IconButton } from "../buttons/IconButton";
import { ScreenHeader } from "./ScreenHeader";
import { BottomBarHeightContext, ScreenScroll } from "./ScreenScroll";
import { Toast } from "./Toast";

// The bottom inset has space above the home indicator on iOS, and ends at the edge of the navigation bar on Android.
const SYSTEM_BAR_GAP = Platform.OS === "android" ? spacing.sm : 0;

const HEADER_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
};

function Header({ header, ...props }) {
  const navigation = useContext(NavigationContext);
  if (isValidElement(header)) return header;
  if (header === "none") return null;
  if (header === "large") return <ScreenHeader isLarge {...props} />;
  const button = <IconButton {...HEADER_BUTTONS[header]} onPress={() => navigation.goBack()} />;
  return <ScreenHeader left={button} {...props} />;
}

/**
 * Owns the safe area, the header, the keyboard and the floating controls of a route.
 * `layout` is "scroll" (padded, keyboard-aware), "list" (the child scrolls itself) or "fixed" (padded, no scrolling).
 */
export function Screen({
  title,
  subtitle,
  header = "back",
  headerRight,
  toolbar,
  bottomBar,
  floatingAction,
  layout = "scroll",
  background = "page",
  children,
}) {
  const insets = useSafeAreaInsets();
  const isRoute = useContext(NavigationContext) !== undefined;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [measuredBarHeight, setMeasuredBarHeight] = useState(0);

  const barHeight = bottomBar ? measuredBarHeight : 0;
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const bottomMargin = Math.max(bottomInset + SYSTEM_BAR_GAP, spacing.md);
  const keyboardOffset = { opened: tabBarHeight + bottomMargin - spacing.sm };
  const safeAreaPadding = { paddingTop: insets.top + spacing.xs, paddingLeft: insets.left, paddingRight: insets.right };
  // Scrolling content passes under the rounded top of the bar.
  const barOverlap = layout === "fixed" ? 0 : radii.bar;
  const fixedPadding = { paddingBottom: bottomBar ? spacing.md : bottomMargin };

  return (
    <View style={[styles.screen, safeAreaPadding, { backgroundColor: colors[background] }]}>
      <View style={styles.column}>
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          <Header header={header} title={title} subtitle={subtitle} right={headerRight} />
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        </MaxFontScaleContext>
        <BottomBarHeightContext value={barHeight}>
          <View style={[styles.body, layout === "fixed" && [styles.fixedBody, fixedPadding]]}>
            {layout === "scroll" ? <ScreenScroll>{children}</ScreenScroll> : children}
          </View>
        </BottomBarHeightContext>
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          {bottomBar ? (
            <KeyboardStickyView offset={keyboardOffset} style={{ marginTop: -barOverlap, marginBottom: bottomMargin }}>
              <View
                onLayout={(event) => setMeasuredBarHeight(event.nativeEvent.layout.height)}
                style={styles.bottomBar}
              >
                {bottomBar}
              </View>
            </KeyboardStickyView>
          ) : null}
          <View style={[styles.floating, { bottom: bottomMargin + barHeight + (bottomBar ? spacing.md : spacing.xs) }]}>
            {isRoute ? <Toast keyboardOffset={keyboardOffset} /> : null}
            {floatingAction ? <KeyboardStickyView offset={keyboardOffset}>{floatingAction}</KeyboardStickyView> : null}
          </View>
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: sizes.maxContentWidth },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  body: { flex: 1 },
  fixedBody: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  bottomBar: {
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radii.bar,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  floating: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
});
