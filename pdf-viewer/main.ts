// pdf_viewer.mjs reads a global that pdf.mjs defines, so the order of these two imports matters.
import { AnnotationEditorType, AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import type { PdfPageCommands, PdfPageMessage } from '../src/types/pdfView';
import { enableZoom } from './enableZoom';
import { decodeBase64, loadPdf } from './loadPdf';

const ACTIVITY_THROTTLE_MS = 1000;
const PAGE_COUNTER_TIMEOUT_MS = 2000;

/** The object that react-native-webview injects. */
declare const ReactNativeWebView: { postMessage: (message: PdfPageMessage) => void };

function getElement(selector: string): HTMLDivElement {
  const element = document.querySelector<HTMLDivElement>(selector);
  if (!element) throw new Error(`index.html has no element that matches selector=${selector}`);
  return element;
}

const container = getElement('#container');
const pageCounter = getElement('#page-counter');
const eventBus = new EventBus();
const viewer = new PDFViewer({
  container,
  eventBus,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
  removePageBorders: true,
});

const chunks: Uint8Array<ArrayBuffer>[] = [];
let pageCounterTimer: number | undefined;
let lastActivityTime = -Infinity;

function showPageCounter(): void {
  pageCounter.textContent = `${viewer.currentPageNumber} of ${viewer.pagesCount}`;
  pageCounter.classList.add('visible');
  window.clearTimeout(pageCounterTimer);
  pageCounterTimer = window.setTimeout(
    () => pageCounter.classList.remove('visible'),
    PAGE_COUNTER_TIMEOUT_MS,
  );
}

function reportActivity(): void {
  if (performance.now() - lastActivityTime < ACTIVITY_THROTTLE_MS) return;
  lastActivityTime = performance.now();
  ReactNativeWebView.postMessage('activity');
}

async function showDocument(): Promise<void> {
  viewer.setDocument(await loadPdf(chunks.splice(0)));
  await viewer.pagesPromise;
}

eventBus.on('pagesinit', () => enableZoom(viewer));
eventBus.on('updateviewarea', showPageCounter);
eventBus.on('pagerendered', ({ error }: { error: unknown }) => {
  // A blank page in a statement would pass for one without entries.
  if (error) ReactNativeWebView.postMessage('failed');
});
eventBus.on(
  'pagerendered',
  ({ error }: { error: unknown }) => {
    if (!error) ReactNativeWebView.postMessage('opened');
  },
  { once: true },
);
container.addEventListener('scroll', reportActivity);
container.addEventListener('pointerdown', reportActivity);

Object.assign(window, {
  appendChunk: (base64) => void chunks.push(decodeBase64(base64)),
  openDocument: () => void showDocument().catch(() => ReactNativeWebView.postMessage('failed')),
} satisfies PdfPageCommands);
ReactNativeWebView.postMessage('ready');
