import { showErrorToast } from '../../components/Toast';
import { accountText } from '../../i18n/account';
import { ApiError, hasErrorCode } from '../../sync/apiError';

const { causes } = accountText;

function describeCause(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return causes.device;
  }
  switch (error.code) {
    case 'unreachable':
    case 'timeout':
      return causes[error.code];
    case 'rate_limited':
      return causes.rateLimited(error.retryAfterS ?? 1);
    case 'unauthorized':
      return causes.unauthorized;
    default:
      return causes.server;
  }
}

/** Shows nothing for a request that the singer's own later action aborted. */
export function showFailureToast(title: string, error: unknown): void {
  if (!hasErrorCode(error, 'aborted')) {
    showErrorToast({ title, message: describeCause(error) });
  }
}
