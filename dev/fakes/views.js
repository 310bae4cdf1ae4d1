import { Children, useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";

const SWIPE_DISTANCE_PT = 80;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Keeps every page mounted, as the native pager does, and shows one. */
export function FakePager({ pageIndex, onPageChange, isSwipeEnabled = true, style, children }) {
  const touchStartRef = useRef(null);
  const pages = Children.toArray(children);

  function handleTouchStart({ nativeEvent }) {
    touchStartRef.current = nativeEvent.changedTouches[0];
  }

  function handleTouchEnd({ nativeEvent }) {
    const distanceX = nativeEvent.changedTouches[0].pageX - touchStartRef.current.pageX;
    const distanceY = nativeEvent.changedTouches[0].pageY - touchStartRef.current.pageY;
    const nextIndex = pageIndex - Math.sign(distanceX);
    const isSwipe = Math.abs(distanceX) > Math.max(SWIPE_DISTANCE_PT, 2 * Math.abs(distanceY));
    if (isSwipeEnabled && isSwipe && pages[nextIndex]) onPageChange(nextIndex);
  }

  return (
    <View style={style} onTouchStart={handleTouchStart} onTouchEnd={handleTouchEnd}>
      {pages.map((page, index) => (
        <View key={page.key} style={index === pageIndex ? styles.visiblePage : styles.hiddenPage}>
          {page}
        </View>
      ))}
    </View>
  );
}

/** Takes a typed yyyy-MM-dd date. Like the native picker, it never reports a date outside its limits. */
export function FakeDatePicker({ minimumDate, maximumDate, onChange, onCancel, accessibilityLabel }) {
  function handleChangeText(text) {
    const date = new Date(`${text}T00:00:00`);
    if (!DATE_PATTERN.test(text) || Number.isNaN(date.getTime())) return;
    if (!(new Date(`${text}T23:59:59`) < minimumDate || date > maximumDate)) onChange(date);
  }

  return (
    <TextInput
      autoFocus
      aria-label={accessibilityLabel}
      placeholder="yyyy-mm-dd"
      onChangeText={handleChangeText}
      onSubmitEditing={onCancel}
      style={styles.dateInput}
    />
  );
}

const styles = StyleSheet.create({
  visiblePage: { flex: 1 },
  hiddenPage: { display: "none" },
  dateInput: { minHeight: 44, padding: 12, fontSize: 16, borderWidth: 1, borderRadius: 12, backgroundColor: "white" },
});
