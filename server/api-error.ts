import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";

/** Thrown in a handler, it is sent as `{error: code, message}`. */
export class ApiError<Code extends string = string> extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: Code,
    message: string,
  ) {
    super(message);
  }
}

const CODE_BY_STATUS: Record<number, string> = { 404: "notFound", 413: "tooLarge", 429: "rateLimited" };

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(
      ({ instancePath, message }) => `${instancePath.slice(1).replaceAll("/", ".") || "request"}: ${message}`,
    );
    return new ApiError(400, "invalidRequest", faults.join("; "));
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 415) return new ApiError(415, "invalidRequest", "Send JSON, with Content-Type: application/json.");
  if (statusCode < 500) return new ApiError(statusCode, CODE_BY_STATUS[statusCode] ?? "invalidRequest", message);
  console.error(error);
  return new ApiError(500, "serverError", "The server failed to answer.");
}

export function sendError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  void reply.status(statusCode).type("application/json").send({ error: code, message });
}
