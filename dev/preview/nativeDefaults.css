/* Makes the browser's controls behave as a phone's do, so that the app needs no style for the browser. */

input,
textarea {
  min-width: 0;
  outline: none;
}

textarea {
  field-sizing: content;
}

/* Yoga breaks a long word of a text instead of widening its parent. Icons are hidden text. */
:where([dir='auto']:not([aria-hidden])) {
  min-width: 0;
  max-width: 100%;
}

/* Gesture Handler disables touch scrolling and text selection inline on each view that it observes. */
[style*='touch-action'] {
  touch-action: pan-y !important;
  user-select: auto !important;
}
