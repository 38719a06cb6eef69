// Importing the worker runs it on the page's own thread, since a file:// page cannot start a Worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The standard fonts and image decoders as base64, by file name. The build script defines it. */
declare const EMBEDDED_FILES: Record<string, string>;

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const byteString = atob(base64);
  return new Uint8Array(byteString.length).map((_byte, index) => byteString.charCodeAt(index));
}

class EmbeddedFileFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = EMBEDDED_FILES[filename];
    if (base64 === undefined) throw new Error(`filename=${filename} is not embedded in the page`);
    return decodeBase64(base64);
  }
}

export async function loadPdf(chunks: Uint8Array<ArrayBuffer>[]): Promise<PDFDocumentProxy> {
  return getDocument({
    data: await new Blob(chunks).arrayBuffer(),
    isEvalSupported: false,
    useSystemFonts: false,
    useWorkerFetch: false,
    StandardFontDataFactory: EmbeddedFileFactory,
    WasmFactory: EmbeddedFileFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}
