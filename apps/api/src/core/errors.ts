import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  own_key_required: 403,
  not_found: 404,
  conflict: 409,
  deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
      message: z.string(),
      field: z.string().optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** A refusal whose `message` is safe to send to the client. */
export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function describeFirstIssue({ issues: [issue] }: z.ZodError): { field: string; message: string } {
  const field = issue?.path.join('.') || 'body';
  return { field, message: `${field}: ${issue?.message}` };
}

/** Parses `input`, or throws a 400 that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { field, message } = describeFirstIssue(result.error);
  throw new HttpError('invalid_request', message, field);
}
