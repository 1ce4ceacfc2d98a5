/** The rejection of every failed HTTP request and socket acknowledgement. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code The server's error code, or `offline`, `timeout` or `payload_too_large`.
   * @param {string} [details.message] Technical text. Show `getErrorMessage(error)` to users instead.
   * @param {number | null} [details.status] The HTTP status, or null when there was no response.
   * @param {Record<string, {code: string, limit?: number}> | null} [details.fields]
   */
  constructor({ code, message = code, status = null, fields }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
  }
}

const CONNECTION_ERROR_CODES = ['offline', 'timeout', 'service_unavailable'];

/** Returns whether `error` means that the server was unreachable, as opposed to a refusal. */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error?.code);
}

const ACCESS_ERROR_CODES = ['not_found', 'forbidden', 'membership_required'];

/** Returns whether `error` means that the resource is gone, or that the user may no longer read it. */
export function isAccessError(error) {
  return ACCESS_ERROR_CODES.includes(error?.code);
}
