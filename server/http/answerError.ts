import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Problem } from '../../contract/problem.ts';
import { HttpError } from './HttpError.ts';

/** Gives every failure the contract's `problem` body. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = error instanceof HttpError ? error : explain(error, request);
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ error: code, message } satisfies Problem);
}

function explain(error: FastifyError, request: FastifyRequest): HttpError {
  if (error.validation) {
    const faults = error.validation.map(({ instancePath, message }) => {
      const parameter = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return message?.startsWith('must') ? `${parameter} ${message}` : `${parameter} is missing or not valid`;
    });
    return new HttpError(400, 'bad_request', [...new Set(faults)].join('; '));
  }
  // Errors of a store's library carry a status too, but that one is not the client's fault.
  if (error.code?.startsWith?.('FST_') && error.statusCode && error.statusCode < 500) {
    const code = String(STATUS_CODES[error.statusCode]).toLowerCase().replaceAll(' ', '_');
    return new HttpError(error.statusCode, code, error.message);
  }
  request.server.reportError(error);
  return new HttpError(500, 'internal_error', 'Something went wrong on the server. Try again.');
}
