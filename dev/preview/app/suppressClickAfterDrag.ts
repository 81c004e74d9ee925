const DRAG_THRESHOLD_PX = 20;

/** A swipe on a phone is not a tap, but a browser sends a click at the end of a mouse drag. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
