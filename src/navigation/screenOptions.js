// Forms are cards that slide up. A native modal would cover the dialogs, which are drawn over the navigator.
export const FORM_OPTIONS = { animation: "slide_from_bottom", animationDuration: 280 };

export const NO_SWIPE_BACK_OPTIONS = { gestureEnabled: false };
