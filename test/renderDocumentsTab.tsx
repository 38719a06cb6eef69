import { DocumentsNavigator } from '../src/navigation/DocumentsNavigator';
import type { ClientDocument } from '../src/services/api/api.generated';
import { fakeApi } from './fakeApi';
import { renderWithProviders } from './renderWithProviders';

export function renderDocumentsTab(documents: ClientDocument[], options = {}) {
  fakeApi.stubResponse('GET /documents', { items: documents });
  return renderWithProviders(<DocumentsNavigator />, options);
}
