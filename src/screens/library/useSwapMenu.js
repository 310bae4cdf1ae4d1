import { showActionMenu, showToast } from "../../components";
import { describeLibraryPrice, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { listLibraryItemsForMaterial } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Returns `showSwapMenu(libraryItem, onSwap)`, which offers the library's other items of that material and unit. */
export function useSwapMenu() {
  const runService = useServiceRunner();
  return async function showSwapMenu(libraryItem, onSwap) {
    const items = await runService(listLibraryItemsForMaterial, libraryItem);
    const actions = items
      .filter((item) => item.id !== libraryItem.id)
      .map((item) => ({
        title: getLibraryItemTitle(item),
        subtitle: describeLibraryPrice(item),
        onPress: () => onSwap(item),
      }));
    if (actions.length === 0) showToast({ message: "Your library has nothing else of this kind" });
    else await showActionMenu({ title: `Instead of ${getLibraryItemTitle(libraryItem)}`, actions });
  };
}
