const DRAG_DISTANCE = 10;

/** On a phone a drag cancels the press under it. A browser would still send a click. */
export function cancelPressAfterDrag(): void {
  let pressOrigin = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (pressOrigin = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isKeyboardClick = event.detail === 0;
      if (!isKeyboardClick && Math.hypot(event.x - pressOrigin.x, event.y - pressOrigin.y) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
