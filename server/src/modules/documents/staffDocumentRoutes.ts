import { readFile } from 'node:fs/promises';

import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getStaffMember } from '../../http/caller.js';
import { findUploadedFile } from '../../http/uploads.js';
import { publishDocument } from './publicationService.js';
import { listStaffDocuments, withdrawDocument } from './staffDocumentService.js';

export function createStaffDocumentRouter(context: ServerContext): Router {
  const handlePublish: Handler<'publishDocument'> = async (request, response) => {
    const { clientNumber, portfolioId, category, title, issueDate, taxYear, republish } = request.body;
    const file = findUploadedFile(request, 'file');
    if (!file) throw new Error('openapi.yaml does not require file for publishDocument');

    // A form sends an optional field that was left blank as an empty string.
    const upload = {
      clientNumber: clientNumber.trim(),
      portfolioId: portfolioId?.trim() || null,
      category,
      title,
      issueDate,
      taxYear: taxYear?.trim() || null,
      content: await readFile(file.path),
    };
    const { document, isCreated } = await publishDocument(context, upload, {
      staffName: getStaffMember(response).name,
      shouldRepublish: republish === 'true',
    });
    response.status(isCreated ? 201 : 200).json(document);
  };

  const handleList: Handler<'listStaffDocuments'> = async (request, response) => {
    response.json(await listStaffDocuments(context, getStaffMember(response).name, request.query));
  };

  const handleWithdraw: Handler<'withdrawDocument'> = async (request, response) => {
    response.json(await withdrawDocument(context, getStaffMember(response).name, request.params.id));
  };

  return Router()
    .post('/admin/documents', handlePublish)
    .get('/admin/documents', handleList)
    .post('/admin/documents/:id/withdraw', handleWithdraw);
}
