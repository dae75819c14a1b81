html,
body,
#root,
.preview {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: var(--background);
}

/* The system's text size. The native header's title (the one with aria-level) does not follow it. */
.phone [dir='auto']:not([aria-level]) {
  zoom: var(--text-scale);
}

/* A native icon view does not shrink. */
.phone svg {
  flex-shrink: 0;
}

/* A native stack keeps the screens under the top one laid out, with their scroll positions. */
.phone div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}

/* A phone shows no scroll bar at rest, and no focus ring inside a text field. */
.phone * {
  scrollbar-width: none;
}

.phone input:not(.picker),
.phone textarea {
  outline: none;
}

/* A native input leaves room for Arabic descenders. */
[lang='ar'] .phone :is(input, textarea) {
  line-height: 1.75;
}

/* A native multi-line input grows with its text. */
.phone textarea {
  field-sizing: content;
}

/* The native header's back button has a full-size touch target. */
.phone [aria-label$='back'] {
  min-width: 48px;
  min-height: 48px;
  justify-content: center;
}

/* The native header's title has room for Arabic descenders. */
.phone [aria-level] {
  line-height: 1.75;
}

/* The native header keeps its end controls clear of the edge. */
.phone [data-testid='header-controls'] {
  margin-inline-end: 8px;
}

.scrim {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: rgb(0 0 0 / 50%);
}

.sheet-scrim {
  justify-content: flex-end;
}

.sheet {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 24px 24px 0 0;
}

.sheet::after {
  content: '';
  position: absolute;
  inset: 8px calc(50% - 18px) auto;
  height: 4px;
  border-radius: 2px;
  background: #7c8884;
}

.dialog-scrim {
  justify-content: center;
  padding: 24px;
}

.dialog {
  overflow-y: auto;
}

.picker {
  box-sizing: border-box;
  min-height: 52px;
  padding: 0 14px;
  border: 1px dashed #7c8884;
  border-radius: 14px;
  font:
    16px ReadexPro_400Regular,
    sans-serif;
}

.panel {
  width: 380px;
  height: min(844px, 100%);
  overflow-y: auto;
  font:
    14px ReadexPro_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

.panel h2 {
  margin: 20px 0 8px;
  font:
    15px ReadexPro_600SemiBold,
    sans-serif;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}

.panel :is(button, select, input) {
  margin: 2px;
  padding: 5px 10px;
  border: 1px solid #7c8884;
  border-radius: 8px;
  background: Canvas;
  font: inherit;
}

.panel .notification {
  display: grid;
  width: calc(100% - 4px);
  text-align: start;
}

/* Keep in step with MIN_PANEL_WINDOW_WIDTH and PHONE_SIZE in previewViews.tsx. */
@media (min-width: 1000px) {
  .preview {
    background: light-dark(#d9d8d0, #232b29);
  }

  .phone {
    width: 390px;
    height: min(844px, 100%);
    border-radius: 32px;
  }
}
