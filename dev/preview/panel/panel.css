aside.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 348px;
  border-left: 1px solid var(--border);
  background: var(--card);
  font-size: 13px;
  line-height: 16px;
}

.panel > header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
}

.panel > footer {
  max-height: 35%;
  overflow-y: auto;
  border-top: 1px solid var(--border);
  background: var(--background);
}

.panel h3 {
  margin-right: auto;
  color: var(--textSecondary);
  font: 11px/16px Roboto-Medium;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

.panel [role='alert'] {
  color: var(--error);
}

.panel-content {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 10px 16px;
}

.panel-row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.action-button {
  display: flex;
  align-items: center;
  gap: 5px;
  margin: -4px 0;
  padding: 4px 0;
  color: var(--primary);
  font-family: Roboto-Medium;
}

.option-label {
  width: 80px;
  line-height: 14px;
}

.option-group {
  display: flex;
  flex: 1;
  padding: 2px;
  border-radius: 10px;
  background: light-dark(var(--neutralTint), var(--background));
}

.option-group button {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 26px;
  border-radius: 8px;
  color: var(--textSecondary);
  font-family: Roboto-Medium;
}

.option-group button:hover {
  color: var(--text);
}

.option-group button[aria-pressed='true'] {
  background: light-dark(var(--card), var(--border));
  color: var(--primary);
  box-shadow: 0 1px 2px rgb(0 0 0 / 14%);
}

.accounts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.accounts button {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
  text-align: left;
}

.accounts button:enabled:hover,
.accounts [aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primaryTint);
}

.avatar {
  flex: none;
  width: 30px;
  border-radius: 50%;
  background: var(--neutralTint);
  color: var(--neutral);
  font: 11px/30px Roboto-Medium;
  text-align: center;
}

[aria-pressed='true'] .avatar {
  background: var(--primary);
  color: var(--onPrimary);
}

.input-row {
  display: flex;
  gap: 6px;
  height: 32px;
}

.input-row input {
  flex: 1;
  min-width: 0;
  padding: 0 10px;
  border: 1px solid var(--fieldBorder);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

.input-row button {
  width: 84px;
  border-radius: 10px;
  background: var(--primaryTint);
  color: var(--primary);
  font-family: Roboto-Medium;
}

.position-map {
  position: relative;
  height: 124px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.position-map > small {
  position: absolute;
  bottom: 6px;
  left: 6px;
  padding: 1px 8px;
  border-radius: 9px;
  background: var(--card);
  pointer-events: none;
}

.position-dot {
  width: 16px;
  height: 16px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 6px rgb(26 115 232 / 20%);
}

.outgoing-item {
  display: flex;
  gap: 10px;
  padding: 4px 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
