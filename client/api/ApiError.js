/** The error of every failed request. `status` is null when no response came from the Snapline server. */
export class ApiError extends Error {
  constructor({ status = null, code, detail }) {
    super(detail);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
  }

  /** Whether the same request can succeed later without any change by the user. */
  get isTransient() {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}
