/** Failures for which a screen has a specific message. Any other rejection gets a generic one. */
type ServiceErrorCode = 'offline' | 'noVoice' | 'cameraDenied' | 'cameraUnavailable' | 'unreadableImage';

export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
