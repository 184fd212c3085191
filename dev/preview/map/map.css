.map {
  overflow: clip;
  container-type: size;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map:active {
  cursor: grabbing;
}

.map button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}

.map-surface * {
  pointer-events: none;
}

.map-marker {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  width: max-content;
}

.map-marker[role='img'] {
  pointer-events: none;
}

.map-marker-center {
  translate: -50% -50%;
}

.map-marker-bottom {
  translate: -50% -100%;
}

.map-zoom {
  position: absolute;
  top: 50%;
  right: 16px;
  display: grid;
  grid-template: 44px 44px / 44px;
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  box-shadow: 0 2px 8px rgb(0 0 0 / 18%);
  translate: 0 -50%;
}

.map-zoom button + button {
  border-top: 1px solid var(--border);
}

@container (height < 260px) {
  .map-zoom {
    right: 8px;
    grid-template: 30px 30px / 30px;
  }
}
