import { Children, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";

/** A controlled pager. Each child is one page, and needs a key. */
export function Pager({ pageIndex, onPageChange, isSwipeEnabled = true, style, children }) {
  const pagerRef = useRef(null);
  const nativePageIndexRef = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    if (nativePageIndexRef.current === pageIndex) return;
    nativePageIndexRef.current = pageIndex;
    // An interrupted animation reports the page at which it stopped, which would be taken for a swipe.
    pagerRef.current.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  // The native event also fires at mount and after a change of pageIndex; only a swipe is a change.
  function handlePageSelected({ nativeEvent: { position } }) {
    if (nativePageIndexRef.current === position) return;
    nativePageIndexRef.current = position;
    onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={style}
      initialPage={initialPageIndex}
      scrollEnabled={isSwipeEnabled}
      onPageSelected={handlePageSelected}
    >
      {Children.toArray(children).map((page) => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}
