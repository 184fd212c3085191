.system-bars {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

[data-dark='true'] .status-bar {
  color: #fff;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 7px;
  padding: 2px 24px 0;
  color: #1a1a1a;
  font: 13px Roboto-Medium;
}

.status-bar time {
  margin-right: auto;
}

[data-frame='phone'] .status-bar {
  padding: 2px 32px 0 40px;
  font-size: 15px;
}

[data-frame='phone'] .status-bar::after {
  content: '';
  position: absolute;
  top: 12px;
  left: calc(50% - 50px);
  width: 100px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

.battery {
  position: relative;
  width: 23px;
  height: 12px;
  padding: 1px 4px 1px 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}

.battery::after {
  content: '';
  position: absolute;
  inset: 3px -4px 3px auto;
  width: 2px;
  border-radius: 0 2px 2px 0;
  background: currentColor;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 66px);
  width: 132px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
  mix-blend-mode: difference;
}

.system-bars .notification {
  max-width: 366px;
  margin: 6px auto;
  box-shadow: 0 8px 28px rgb(0 0 0 / 22%);
  pointer-events: auto;
  animation: show-banner 6s both;
}

@keyframes show-banner {
  0%,
  100% {
    visibility: hidden;
    translate: 0 -160px;
  }
  5%,
  95% {
    visibility: visible;
    translate: 0;
  }
}
