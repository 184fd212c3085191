body {
  margin: 0;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

.preview {
  position: fixed;
  inset: 0;
  display: flex;
  background: light-dark(#e4e9e5, #0a0c0b);
}

.device-area {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

/* `clip` prevents the browser from scrolling to a focused element of a sheet that is still opening. */
.device-screen {
  position: relative;
  flex: none;
  overflow: clip;
  contain: layout;
  background: var(--background);
}

/* As on a device, dragging selects no text outside inputs. */
.app-root {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
  user-select: none;
}

.app-root * {
  scrollbar-width: none;
}

.app-root :is(input, textarea) {
  outline: none;
}

[data-frame] .device-area {
  overflow: auto;
  padding: 0 24px;
}

[data-frame] .device-screen {
  margin: auto;
  border-radius: 46px;
  box-shadow:
    0 0 0 10px #151816,
    0 0 0 12px #4d534f,
    0 24px 60px 8px rgb(12 36 18 / 28%);
}

[data-frame='tablet'] .device-screen {
  border-radius: 22px;
}

.system-ui {
  color: var(--text);
  font:
    14px/20px Roboto-Regular,
    sans-serif;
}

:where(.system-ui, .system-ui *) {
  box-sizing: border-box;
  margin: 0;
}

:where(.system-ui) h2 {
  color: var(--text);
  font: 18px/24px Roboto-Medium;
}

:where(.system-ui) p {
  color: var(--textSecondary);
}

:where(.system-ui) strong {
  font-family: Roboto-Medium;
  font-weight: normal;
}

:where(.system-ui) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-ui button:active,
.system-ui button:disabled {
  opacity: 0.6;
}

.system-ui :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.filled-button,
.tinted-button {
  height: 44px;
  padding: 0 24px;
  border-radius: 22px;
  font-family: Roboto-Medium;
}

.filled-button {
  background: var(--info);
  color: var(--card);
}

.tinted-button {
  background: var(--infoTint);
  color: var(--info);
}

.system-screen,
.prompt-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  background: var(--background);
}

.logo-screen {
  align-items: center;
  justify-content: center;
  padding: 40px;
  text-align: center;
}

.system-settings {
  padding: 72px max(16px, 50% - 260px) 0;
}

.switch-group {
  border-radius: 16px;
  background: var(--card);
}

.switch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 56px;
  margin: 0 16px;
  font-size: 16px;
}

.switch-row + .switch-row {
  border-top: 1px solid var(--border);
}

.switch-row input {
  width: 48px;
  height: 28px;
  border-radius: 14px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, #fff 11px, transparent 12px) left / 28px no-repeat var(--fieldBorder);
  transition: background 120ms;
}

.switch-row input:checked {
  background-color: var(--brand);
  background-position: right;
}

.prompt-backdrop {
  background: rgb(0 0 0 / 45%);
}

.prompt {
  display: grid;
  gap: 8px;
  width: 288px;
  margin: auto;
  padding: 24px 20px 20px;
  border-radius: 28px;
  background: var(--card);
  color: var(--info);
  text-align: center;
}

.prompt > :first-child {
  justify-self: center;
}

.prompt h2 {
  margin: 4px 0 12px;
}

:where(.system-ui) small {
  display: block;
  color: var(--textSecondary);
  font-size: 12px;
  line-height: 16px;
}

.notification {
  display: flex;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.notification button {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  text-align: left;
}

.notification button:first-child {
  flex: 1;
  padding-right: 0;
}
