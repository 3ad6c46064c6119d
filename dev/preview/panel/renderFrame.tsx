import { useEffect, useReducer, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { SERVER_URL } from '../serverUrl';
import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import { InboxSection } from './InboxSection';
import './panel.css';

const REFRESH_INTERVAL_MS = 300;

function FramePage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const appWindow = frameRef.current?.contentWindow;
  const controls = appWindow?.foilioPreview;
  const offsetMs = controls?.getSettings().clockOffsetMs;

  // The public page offers open times by the server's clock, so that clock follows the phone's.
  useEffect(() => {
    if (offsetMs !== undefined)
      void fetch(`${SERVER_URL}/dev/clock?offsetMs=${offsetMs}`, { method: 'PUT' });
  }, [offsetMs]);

  return (
    <div className="frame-page">
      <div className="phone">
        <iframe ref={frameRef} title="Foilio" src="?app&insets" />
      </div>
      <aside className="panel">
        <h1>Dev panel</h1>
        <InboxSection />
        {controls && (
          <DeviceControls
            controls={controls}
            onChange={refresh}
            onRestart={() => appWindow.location.reload()}
          />
        )}
        {controls && <DeviceOutput controls={controls} />}
      </aside>
    </div>
  );
}

export function renderFrame(root: HTMLElement): void {
  createRoot(root).render(<FramePage />);
}
