:root {
  color-scheme: light dark;
}

.preview {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.phone {
  position: relative;
  flex: 1;
  overflow: hidden;
}
.phone * {
  scrollbar-width: none;
}
/* A covered screen keeps its layout, as on a phone. FlashList can stay blank after measuring rows of height 0. */
.phone [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.tab-notice {
  margin: 24px;
  font:
    16px system-ui,
    sans-serif;
  animation: appear 1s step-end;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}

#device-panel {
  background: #24272d;
  color: #f1f3f5;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
}
#device-panel summary {
  padding: 6px 12px;
  font-weight: 600;
  cursor: pointer;
}
#device-panel mark {
  display: inline-block;
  margin-left: 6px;
  padding: 0 6px;
  border-radius: 8px;
  background: #ffd666;
  font-size: 11px;
}
#device-panel .controls {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
  padding: 6px 12px 12px;
}
#device-panel .wide {
  grid-column: 1 / -1;
}
#device-panel button {
  padding: 6px;
}
#device-panel [type="file"] {
  width: 100%;
  margin-top: 4px;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #1b1917;
  object-fit: contain;
  filter: brightness(0.9);
}
.viewfinder[data-torch="true"] {
  filter: brightness(1.1);
}

.alert {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #f5f5f7;
  font:
    14px/1.5 system-ui,
    sans-serif;
  text-align: center;
}
.alert::backdrop {
  background: #0006;
}
.alert h2 {
  margin: 20px 16px 4px;
  font-size: 17px;
  font-weight: 600;
}
.alert p {
  margin: 0 16px 20px;
  white-space: pre-line;
}
.alert input {
  margin: 24px 16px;
  padding: 10px;
  border: 1px solid #8e8e93;
  border-radius: 10px;
  font: inherit;
  font-size: 17px;
}
.alert footer {
  display: flex;
  border-top: 1px solid #8e8e9355;
}
.alert button {
  flex: 1;
  min-height: 46px;
  border: 0;
  background: none;
  color: #0062cc;
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}
.alert button + button {
  border-inline-start: 1px solid #8e8e9355;
  font-weight: 600;
}
.alert button[data-destructive="true"] {
  color: #d70015;
}

@media (prefers-color-scheme: dark) {
  .alert {
    background: #2c2c2e;
  }
  .alert button {
    color: #5aabff;
  }
  .alert button[data-destructive="true"] {
    color: #ff6961;
  }
}

/* A wide window shows the app at phone size, with the panel beside it. */
@media (min-width: 760px) {
  .preview {
    display: grid;
    grid-template: minmax(0, 844px) / 1fr 390px 1fr;
    gap: 24px;
    align-content: center;
    padding: 16px;
    background: #8e8e9340;
  }
  .phone {
    grid-area: 1 / 2;
    border-radius: 24px;
    box-shadow: 0 0 0 6px #24272d;
  }
  #device-panel {
    grid-area: 1 / 3;
    align-self: start;
    width: 280px;
    padding: 6px 0;
    border-radius: 12px;
  }
}
