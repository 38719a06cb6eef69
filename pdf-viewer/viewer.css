@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page is transparent, so the app's theme shows between the sheets. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer.removePageBorders {
  box-sizing: border-box;
  width: fit-content;
  min-width: 100%;
  padding: 12px 12px 0.1px;
}

.pdfViewer.removePageBorders .page {
  margin: 0 auto 12px;
  overflow: hidden;
  border-radius: 4px;
  box-shadow:
    0 0 0 1px rgb(15 23 42 / 6%),
    0 2px 8px rgb(15 23 42 / 10%);
}

/* A document cannot lead the client out of the app. */
.linkAnnotation {
  display: none;
}

#page-counter {
  position: fixed;
  bottom: 16px;
  left: 50%;
  padding: 6px 14px;
  border-radius: 999px;
  background: rgb(15 23 42 / 85%);
  color: #fff;
  font:
    500 13px/18px Arial,
    sans-serif;
  font-variant-numeric: tabular-nums;
  opacity: 0;
  pointer-events: none;
  transform: translateX(-50%);
}

#page-counter.visible {
  opacity: 1;
}

@media (prefers-reduced-motion: no-preference) {
  #page-counter {
    transition: opacity 250ms;
  }
}
