import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import type { ApiErrorBody } from '@/api/generated';

/** A failure whose `message` is written for the user. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status = 0,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** Whether the record changed or was deleted since the screen loaded it. */
  get isConflict(): boolean {
    return this.status === 404 || this.status === 409;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error)) {
    return new ApiError('unexpected', 'Something went wrong. Please try again.');
  }
  if (error.response) {
    const { status, data } = error.response;
    const message = data?.message ?? 'The problem is on our side. Please try again.';
    return new ApiError(data?.code ?? 'server_error', message, status, data?.fieldErrors);
  }
  if (!onlineManager.isOnline()) {
    return new ApiError('offline', "You're offline. Connect and try again.");
  }
  if (error.code === 'ECONNABORTED') {
    return new ApiError('timeout', 'That took too long. Check your connection and try again.');
  }
  return new ApiError(
    'unreachable',
    "We couldn't reach Fareej. Check your connection and try again.",
  );
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
