import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line a request. It names the route, never the URL, the headers or the client's address. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    reply.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  }
}
