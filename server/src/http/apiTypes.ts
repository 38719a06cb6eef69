import type { RequestHandler } from 'express';

import type { components, operations } from './openapi.generated.js';

export type Schemas = components['schemas'];

type OperationId = keyof operations;
type ValueOf<Type> = Type[keyof Type];
type ContentOf<Message> = Message extends { content: infer ContentByMediaType }
  ? ValueOf<ContentByMediaType>
  : never;

type Responses<Id extends OperationId> = operations[Id]['responses'];
type ResponseBody<Id extends OperationId> = ContentOf<Responses<Id>[keyof Responses<Id> & (200 | 201 | 202)]>;

export type QueryParameters<Id extends OperationId> = NonNullable<operations[Id]['parameters']['query']>;

/** An Express handler whose parameters, body and response have the types of an operation in openapi.yaml. */
export type Handler<Id extends OperationId> = RequestHandler<
  NonNullable<operations[Id]['parameters']['path']>,
  ResponseBody<Id>,
  ContentOf<operations[Id]['requestBody']>,
  QueryParameters<Id>
>;
