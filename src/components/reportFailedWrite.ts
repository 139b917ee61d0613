import { commonText } from '../i18n/common';
import { showErrorToast, type ToastText } from './Toast';

/** Resolves to whether `write` succeeded, and shows a toast when it did not. */
export async function reportFailedWrite(
  write: Promise<void>,
  text: ToastText = commonText.writeFailed,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showErrorToast(text);
    return false;
  }
}
