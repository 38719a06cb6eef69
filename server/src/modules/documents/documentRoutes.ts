import { Readable } from 'node:stream';

import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getSession } from '../../http/caller.js';
import { listClientDocuments, markDocumentRead, startDownload } from './clientDocumentService.js';
import { createStaffDocumentRouter } from './staffDocumentRoutes.js';

export function createDocumentRouter(context: ServerContext): Router {
  const handleList: Handler<'listDocuments'> = async (_request, response) => {
    response.json({ items: await listClientDocuments(context, getSession(response).userId) });
  };

  const handleDownload: Handler<'downloadDocument'> = async (request, response, next) => {
    const download = await startDownload(context, getSession(response).userId, request.params.id);
    response.attachment(download.fileName).setHeader('Content-Length', download.sizeBytes);
    // Unlike pipeline(), pipe() does not report a download that the client cancelled as an error.
    Readable.from(download.chunks).on('error', next).pipe(response);
  };

  const handleMarkRead: Handler<'markDocumentRead'> = async (request, response) => {
    await markDocumentRead(context, getSession(response).userId, request.params.id);
    response.sendStatus(204);
  };

  return Router()
    .get('/documents', handleList)
    .get('/documents/:id/file', handleDownload)
    .post('/documents/:id/read', handleMarkRead)
    .use(createStaffDocumentRouter(context));
}
