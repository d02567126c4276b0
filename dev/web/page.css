html {
  color-scheme: light dark;
  background: light-dark(#dde2e4, #050807);
}

/* The transform makes the column, not the window, the frame of dialogs and sheets. */
@media (min-width: 481px) {
  body {
    width: 430px;
    margin: 0 auto !important;
    transform: translateX(0);
    box-shadow: 0 0 40px rgb(10 18 17 / 12%);
  }
}

.date-time {
  position: relative;
}

.date-time input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 14px;
  border: 0;
  border-radius: 11px;
  outline: 1.5px solid light-dark(#0b6b62, #63d0c1);
  background: light-dark(#fff, #0f1615);
  font: 16px Pretendard-Regular;
  opacity: 0;
  cursor: pointer;
}

.date-time input:focus {
  opacity: 1;
}

.pdf {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  background: light-dark(#f3f6f6, #1e2927);
}

.pdf > div {
  position: relative;
}

/* Lets the last page, too, scroll to the top edge. */
.pdf > div:last-child {
  width: 100%;
  min-height: 100%;
}

.pdf canvas {
  position: absolute;
  top: 8px;
  width: 100%;
  height: calc(100% - 8px);
  object-fit: contain;
  object-position: top;
}

.system-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.system-tray button,
.system-dialog {
  border: 0;
  border-radius: 18px;
  background: light-dark(#f7f7f8, #2c2c2e);
  color: light-dark(#111, #f5f5f5);
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  font:
    15px/1.45 Pretendard-Regular,
    system-ui;
}

.system-tray button {
  display: grid;
  padding: 12px 16px;
  text-align: left;
  cursor: pointer;
}

.system-dialog {
  width: 260px;
  padding: 20px;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 35%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
}

.system-dialog p {
  white-space: pre-wrap;
}

.system-dialog form {
  display: flex;
  gap: 8px;
}

.system-dialog button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#e2e2e6, #48484a);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
