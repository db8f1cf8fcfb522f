/** The HTTP status of each error code of the API. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  invalid_apple_token: 401,
  incorrect_password: 403,
  consent_required: 403,
  not_found: 404,
  email_taken: 409,
  purchase_bound_to_other_account: 409,
  payload_too_large: 413,
  too_many_rows: 413,
  workbook_too_large: 413,
  unsupported_media_type: 415,
  invalid_purchase: 422,
  unreadable_file: 422,
  unsupported_workbook: 422,
  unsupported_encoding: 422,
  rate_limited: 429,
  quota_exceeded: 429,
  internal_error: 500,
  service_not_configured: 503,
  service_unavailable: 503,
  assistant_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
}
