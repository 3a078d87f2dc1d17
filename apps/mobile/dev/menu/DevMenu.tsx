import { type CSSProperties, type ReactElement, useReducer } from 'react';
import { createRoot } from 'react-dom/client';

import type { FakeSettings } from '../fakes/fakeControls';
import { changeFakeSettings, controls, signInAs } from '../preview';

const SETTING_CHOICES: { [Name in keyof FakeSettings]?: FakeSettings[Name][] } = {
  isOnline: [true, false],
  addressBookAccess: ['granted', 'limited', 'denied'],
  addressBookSize: [0, 10, 10_000],
  cameraPermission: ['granted', 'denied'],
  recognitionResult: ['card', 'empty', 'failure'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  dictationAvailability: ['available', 'languageNotInstalled', 'unsupported'],
  dictationFailure: [null, 'interrupted', 'permissionDenied', 'failed'],
  shareResult: ['shared', 'cancelled', 'unknown'],
  isStorageWriteFailing: [false, true],
};

const SCRIPT_PAUSE_MS = 2000;

const menuStyle: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  zIndex: 10_000,
  padding: '2px 10px',
  borderRadius: '0 0 10px 10px',
  background: '#10201E',
  color: '#FFFFFF',
  font: '12px/1.5 system-ui',
};
const panelStyle: CSSProperties = { display: 'grid', gap: 6, width: 280, padding: '8px 0' };
const rowStyle: CSSProperties = { display: 'flex', justifyContent: 'space-between', gap: 8 };

function setDictationScript(script: string): void {
  const segments = script.split('|').map((text) => ({ text: text.trim(), pauseMs: SCRIPT_PAUSE_MS }));
  changeFakeSettings({ dictationScript: segments });
}

function tapNextReminder(): void {
  const [reminder] = controls.log.scheduledReminders;
  if (reminder) controls.emitReminderTap(reminder.target);
}

function DevMenu(): ReactElement {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  return (
    <details style={menuStyle} onToggle={renderAgain}>
      <summary>Dev</summary>
      <div style={panelStyle} onChange={renderAgain}>
        <button onClick={() => signInAs('demo')}>Sign in as the demo user</button>
        <button onClick={() => signInAs('empty')}>Sign in as a new user</button>
        {Object.entries(SETTING_CHOICES).map(([name, choices]) => (
          <label key={name} style={rowStyle}>
            {name}
            <select
              value={JSON.stringify(controls[name as keyof FakeSettings])}
              onChange={(event) => changeFakeSettings({ [name]: JSON.parse(event.target.value) })}
            >
              {choices.map((choice) => (
                <option key={String(choice)} value={JSON.stringify(choice)}>
                  {String(choice)}
                </option>
              ))}
            </select>
          </label>
        ))}
        <label htmlFor="dictation-script">Dictation script (| is a pause)</label>
        <textarea
          id="dictation-script"
          defaultValue={controls.dictationScript.map(({ text }) => text).join(' | ')}
          onChange={(event) => setDictationScript(event.target.value)}
        />
        <button onClick={tapNextReminder}>Tap the next reminder</button>
        <output>Last shared text: {controls.log.sharedTexts.at(-1) ?? 'none'}</output>
      </div>
    </details>
  );
}

/** Renders beside the app, in a React root of its own. */
export function mountDevMenu(): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<DevMenu />);
}
