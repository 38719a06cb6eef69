import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { parse } from 'yaml';

import type { Schemas } from './apiTypes.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
type HttpMethod = (typeof HTTP_METHODS)[number];

interface SecurityRequirement {
  activeSession?: [];
  anySession?: [];
  staffToken?: Schemas['StaffRole'][];
}

interface OperationDefinition {
  operationId: string;
  security?: SecurityRequirement[];
  'x-session-activity'?: boolean;
  'x-max-upload-bytes'?: number;
}

interface Contract {
  security: SecurityRequirement[];
  paths: Record<string, Partial<Record<HttpMethod, OperationDefinition>>>;
}

export interface Operation {
  operationId: string;
  method: HttpMethod;
  /** The path with its parameters in Express syntax: `/payments/:id`. */
  expressPath: string;
  /** Undefined for a public operation. */
  security: SecurityRequirement | undefined;
  isSessionActivity: boolean;
  maxUploadBytes: number | undefined;
}

function listOperations(contract: Contract): Operation[] {
  return Object.entries(contract.paths).flatMap(([path, definitionsByMethod]) =>
    HTTP_METHODS.flatMap((method) => {
      const definition = definitionsByMethod[method];
      if (!definition) return [];
      return {
        operationId: definition.operationId,
        method,
        expressPath: path.replaceAll(/\{(\w+)\}/g, ':$1'),
        security: (definition.security ?? contract.security)[0],
        isSessionActivity: definition['x-session-activity'] ?? true,
        maxUploadBytes: definition['x-max-upload-bytes'],
      };
    }),
  );
}

export const CONTRACT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

export const OPERATIONS = listOperations(parse(readFileSync(CONTRACT_PATH, 'utf8')) as Contract);
