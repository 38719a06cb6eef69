import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getStaffMember } from '../../http/caller.js';
import { DEFAULT_PAGE_SIZE } from '../../http/pagination.js';
import { findUploadedFile } from '../../http/uploads.js';
import { listImports, runImport } from './importService.js';
import { IMPORT_FILE_NAMES, type ImportRequest } from './importTypes.js';

export function createImportRouter(context: ServerContext): Router {
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Imports wait here, in order of arrival, rather than on the database lock with a pool connection each. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  const handleCreateImport: Handler<'createImport'> = async (request, response) => {
    const { businessDate, extractedAt, dryRun, force } = request.body;
    const importRequest: ImportRequest = {
      businessDate,
      extractedAt: new Date(extractedAt),
      staffName: getStaffMember(response).name,
      filePaths: Object.fromEntries(
        IMPORT_FILE_NAMES.map((file) => [file, findUploadedFile(request, file)?.path]),
      ),
      isDryRun: dryRun === 'true',
      isForced: force === 'true',
    };
    await enqueueTask(async () => {
      // The uploaded files were deleted if the caller disconnected while waiting.
      if (!response.closed) response.json(await runImport(context, importRequest));
    });
  };

  const handleListImports: Handler<'listImports'> = async (request, response) => {
    const { cursor, limit = DEFAULT_PAGE_SIZE } = request.query;
    response.json(await listImports(context.pool, cursor, limit));
  };

  return Router().post('/admin/imports', handleCreateImport).get('/admin/imports', handleListImports);
}
