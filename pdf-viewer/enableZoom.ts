import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

/** The horizontal padding of `.pdfViewer` in viewer.css. */
const GUTTER_PX = 12;
const DOUBLE_TAP_ZOOM = 2.5;
const MAX_ZOOM = 6;
/** Pages stretch during a pinch, and are redrawn this long after its last movement. */
const REDRAW_DELAY_MS = 200;

type Point = [x: number, y: number];

function measurePinch({ touches }: TouchEvent): { distance: number; center: Point } | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    center: [(first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2],
  };
}

function getWidestPageWidth(viewer: PDFViewer): number {
  const pageWidths = Array.from(
    { length: viewer.pagesCount },
    (_, index): number => viewer.getPageView(index).width,
  );
  return Math.max(...pageWidths);
}

/** Fits the widest page to the screen, and zooms on a pinch or a double tap. */
export function enableZoom(viewer: PDFViewer): void {
  const { container } = viewer;
  let fittedScale = viewer.currentScale;
  let scalePerPinchPixel = 0;

  function fitWidth(): void {
    const zoom = viewer.currentScale / fittedScale;
    fittedScale =
      (viewer.currentScale * (container.clientWidth - 2 * GUTTER_PX)) / getWidestPageWidth(viewer);
    const wasAtTop = container.scrollTop <= GUTTER_PX;
    viewer.currentScale = fittedScale * zoom;
    // pdf.js scrolls to the page's edge, which would hide the margin above it.
    if (wasAtTop) container.scrollTo(0, 0);
  }

  function setScale(scale: number, origin: Point): void {
    const clampedScale = Math.min(Math.max(scale, fittedScale), fittedScale * MAX_ZOOM);
    viewer.updateScale({
      // pdf.js rounds a scale to two decimals, and rounding up would overflow the fitted width.
      scaleFactor: Math.floor(clampedScale * 100) / 100 / viewer.currentScale,
      origin,
      drawingDelay: REDRAW_DELAY_MS,
    });
  }

  function startPinch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (pinch) scalePerPinchPixel = viewer.currentScale / pinch.distance;
  }

  function updatePinch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (pinch) setScale(scalePerPinchPixel * pinch.distance, pinch.center);
  }

  function toggleZoom({ clientX, clientY }: MouseEvent): void {
    // A double tap also selects the word beneath it.
    getSelection()?.removeAllRanges();
    const isZoomed = viewer.currentScale > fittedScale;
    setScale(isZoomed ? fittedScale : fittedScale * DOUBLE_TAP_ZOOM, [clientX, clientY]);
  }

  container.addEventListener('touchstart', startPinch, { passive: true });
  container.addEventListener('touchmove', updatePinch, { passive: true });
  container.addEventListener('dblclick', toggleZoom);
  window.addEventListener('resize', fitWidth);
  // Until this event, pdf.js assumes that every page has the size of the first.
  viewer.eventBus.on('pagesloaded', fitWidth);
  fitWidth();
}
