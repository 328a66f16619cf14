.frame,
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.phone {
  flex-direction: column;
  overflow: hidden;
}
/* A phone detaches inactive tabs. The browser would paint them and let the Tab key reach them. */
.phone [style*='z-index: -1'] {
  content-visibility: hidden;
}
/* A phone lays out a preloaded tab when it mounts. */
.phone :is([style*='z-index: -1'], [style*='z-index: 0']) {
  animation: initial-layout 200ms;
}
@keyframes initial-layout {
  from {
    content-visibility: visible;
  }
}
.desktop {
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #0b1318;
}
.desktop .phone {
  flex: none;
  width: 390px;
  height: 100%;
  max-height: 844px;
  border-radius: 18px;
  outline: 6px solid #2c3a44;
}
.panel {
  width: 400px;
  height: 100%;
  max-height: 844px;
  overflow-y: auto;
  color: #ecefee;
  color-scheme: dark;
  font:
    13px/1.4 'Google Sans',
    sans-serif;
}
.panel h1 {
  margin: 0 0 12px;
  font-size: 18px;
  font-weight: 600;
}
.panel h2,
.panel legend {
  padding: 0 8px 0 0;
  color: #a5b3bc;
  font-size: 13px;
  font-weight: 600;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 0;
  padding: 8px 0 16px;
  border: 0;
  border-top: 1px solid #2c3a44;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-right: 6px;
}
.panel button,
.panel select,
.panel input {
  padding: 5px 8px;
  border: 1px solid #3c4d59;
  border-radius: 4px;
  background: #18232b;
  color: inherit;
  font: inherit;
}
.panel button {
  cursor: pointer;
}
.panel [aria-invalid='true'] {
  border-color: #f1c775;
}
.panel time {
  width: 100%;
  font-size: 16px;
}
.panel a {
  color: #9cc9e4;
}
.panel .event {
  padding: 8px;
  border-radius: 4px;
  background: #18232b;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.panel .event strong {
  display: block;
  font-weight: 600;
}
