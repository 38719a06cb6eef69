import { Platform } from 'react-native';

import type { PdfViewAdapter } from '../../types/pdfView';
import { AndroidPdfView } from './AndroidPdfView';
import { IosPdfView } from './IosPdfView';

export const PdfView: PdfViewAdapter = Platform.OS === 'android' ? AndroidPdfView : IosPdfView;
