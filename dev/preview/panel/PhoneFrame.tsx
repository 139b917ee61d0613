import { useSyncExternalStore, type Ref } from 'react';
import { APP_ONLY_PARAMETER } from '../options';
import { SCREEN_SIZES, type ScreenSize } from '../screenSizes';

/** The bezel and the space around it, in pixels. */
const FRAME_MARGIN = 72;
const MAX_WINDOW_WIDTH_FRACTION = 0.5;

function subscribeToResize(listener: () => void) {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** The app runs in an iframe, because dialogs and the drawer measure their window. */
export function PhoneFrame({ size, ref }: { size: ScreenSize; ref: Ref<HTMLIFrameElement> }) {
  const scale = useSyncExternalStore(subscribeToResize, () =>
    Math.min(
      1,
      (innerHeight - FRAME_MARGIN) / size.height,
      (innerWidth * MAX_WINDOW_WIDTH_FRACTION) / size.width,
    ),
  );
  const screenStyle = { width: size.width * scale, height: size.height * scale };
  return (
    <div className={size === SCREEN_SIZES.phone ? 'phone rounded' : 'phone'} style={screenStyle}>
      <iframe
        ref={ref}
        title="Ambitus"
        src={`/?${APP_ONLY_PARAMETER}`}
        style={{ ...size, scale }}
      />
    </div>
  );
}
