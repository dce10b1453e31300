import { useState } from 'react';
import { createControlClient } from '../control/controlClient';
import type { FakeServices } from '../fakes/createFakeServices';
import { DevPanel } from '../panel/DevPanel';
import { readControlUrl } from './previewOptions';

const control = createControlClient(readControlUrl());

/** The app runs in a frame, so that its window size, modals and insets are those of a phone. */
export function PreviewPage() {
  const [phone, setPhone] = useState<FakeServices>();
  const [isOnline, setIsOnline] = useState(true);

  async function setPhoneOnline(shouldBeOnline: boolean) {
    setIsOnline(shouldBeOnline);
    await phone?.connectivity.setOnline(shouldBeOnline);
  }

  return (
    <main>
      <iframe
        title="Phone"
        src={`phone.html${window.location.search}`}
        onLoad={(event) => setPhone(event.currentTarget.contentWindow?.fakeServices)}
      />
      <div className="side">
        <DevPanel
          control={control}
          onScan={(value) => phone?.camera.scanValue(value)}
          onPush={(message) => phone?.pushGateway.emitMessage(message)}
        >
          <label>
            <input
              type="checkbox"
              checked={isOnline}
              onChange={(event) => setPhoneOnline(event.target.checked)}
            />
            The phone is online
          </label>
          <div>Banners appear once notifications are enabled in the app.</div>
        </DevPanel>
      </div>
    </main>
  );
}
