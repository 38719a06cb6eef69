import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import getSwaggerUiDirectory from 'swagger-ui-dist/absolute-path.js';

import { CONTRACT_PATH } from './contract.js';

// Swagger UI's own page loads this script. Without `validatorUrl: null` it contacts a hosted validator.
const INITIALIZER_SCRIPT = `
  document.title = 'Wrenfield API';
  SwaggerUIBundle({ url: 'openapi.yaml', dom_id: '#swagger-ui', deepLinking: true, validatorUrl: null });
`;

/** Serves interactive documentation of openapi.yaml from local assets. */
export function createApiDocsRouter(): Router {
  return (
    Router()
      // The default policy upgrades asset requests to HTTPS, which blanks the page on a plain HTTP address.
      .use(contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } }))
      .get('/openapi.yaml', (_request, response) => {
        response.sendFile(CONTRACT_PATH, { dotfiles: 'allow' });
      })
      .get('/swagger-initializer.js', (_request, response) => {
        response.type('js').send(INITIALIZER_SCRIPT);
      })
      .use(express.static(getSwaggerUiDirectory()))
  );
}
