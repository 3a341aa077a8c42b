import { useSyncExternalStore } from 'react';
import { SHOWCASE_POSITIONS } from '../../sample/showcase.js';
import { ClockSection } from './ClockSection.js';
import { Choice, Section, Toggle } from './fields.js';
import { ScanSection } from './ScanSection.js';

const PERMISSION_OPTIONS = [
  ['requestable', 'Not asked'],
  ['granted', 'Granted'],
  ['blocked', 'Blocked'],
  ['unavailable', 'Unavailable'],
];
const ANSWER_OPTIONS = [
  ['granted', 'Allow'],
  ['requestable', 'Deny once'],
  ['blocked', 'Deny always'],
];
const POSITION_OPTIONS = [
  ...SHOWCASE_POSITIONS.map(({ label, lat, lng }) => [{ lat, lng }, label]),
  [{ errorCode: 'disabled' }, 'Location services off'],
  [{ errorCode: 'timeout' }, 'No fix (timeout)'],
];
const CAMERA_OPTIONS = [
  [null, 'Working'],
  ['noDevice', 'No camera'],
  ['failed', 'Failing'],
];
const TEXT_SCALE_OPTIONS = [1, 1.3, 1.6, 2].map((scale) => [scale, `${scale * 100}%`]);

function PermissionsSection({ controls, permissions, permissionAnswers }) {
  const setAnswers = (status) =>
    Object.keys(permissions).forEach((name) => controls.setPermissionAnswer(name, status));

  return (
    <Section title="Permissions">
      <Choice
        label="Camera"
        value={permissions.camera}
        options={PERMISSION_OPTIONS}
        onChange={(status) => changeInSystemSettings(controls, 'camera', status)}
      />
      <Choice
        label="Location"
        value={permissions.location}
        options={PERMISSION_OPTIONS}
        onChange={(status) => changeInSystemSettings(controls, 'location', status)}
      />
      <Choice
        label="When asked"
        value={permissionAnswers.camera}
        options={ANSWER_OPTIONS}
        onChange={setAnswers}
      />
    </Section>
  );
}

/** On a phone a permission changes in the system's settings, while the app is in the background. */
function changeInSystemSettings(controls, name, status) {
  controls.setForeground(false);
  controls.setPermission(name, status);
  setTimeout(() => controls.setForeground(true), 100);
}

function RecordedCallsSection({ device }) {
  const destination = device.openedDirections.at(-1);
  const rows = [
    ['Torch', device.isTorchOn ? 'On' : 'Off'],
    ['Scan haptics', device.scanHapticCount],
    ['System settings opened', device.settingsOpenCount],
    ['Directions to', destination?.label ?? 'None'],
  ];
  return (
    <Section title="Sent to the phone">
      {rows.map(([label, value]) => (
        <p key={label} className="field compact">
          {label} <bdi>{value}</bdi>
        </p>
      ))}
      {device.sharedTexts.length > 0 && <pre dir="auto">{device.sharedTexts.at(-1)}</pre>}
    </Section>
  );
}

export function DevPanel({ phone, settings, textScale, onScan, onRestart, onReinstall }) {
  const { controls } = phone;
  const device = useSyncExternalStore(controls.subscribe, controls.getState);

  return (
    <div className="cards">
      <ScanSection
        phone={phone}
        isCameraActive={device.isCameraActive}
        hasSamplePrices={settings.hasSamplePrices}
        onScan={onScan}
      />
      <Section title="Device">
        <Toggle label="Online" isOn={device.isOnline} onChange={controls.setOnline} />
        <Toggle label="Foreground" isOn={device.isForeground} onChange={controls.setForeground} />
        <Choice
          label="Position"
          value={device.position}
          options={POSITION_OPTIONS}
          onChange={controls.setPosition}
        />
        <Choice
          label="Camera hardware"
          value={device.cameraError}
          options={CAMERA_OPTIONS}
          onChange={controls.setCameraError}
        />
        <Choice
          label="Text size"
          value={textScale}
          options={TEXT_SCALE_OPTIONS}
          onChange={(scale) => onRestart({ textScale: scale })}
        />
      </Section>
      <PermissionsSection
        controls={controls}
        permissions={device.permissions}
        permissionAnswers={device.permissionAnswers}
      />
      <ClockSection
        controls={controls}
        clockOffsetMs={device.clockOffsetMs}
        initialOffsetMs={settings.clockOffsetMs}
      />
      <RecordedCallsSection device={device} />
      <div className="button-row wide">
        <button onClick={phone.pressBack}>Android Back</button>
        <button onClick={() => onRestart()}>Restart the app</button>
        <button className="destructive" onClick={onReinstall}>
          Erase data and reinstall
        </button>
      </div>
    </div>
  );
}
