@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #dce3df;
  color: #18382c;
  font: 13px/18px Inter-Regular;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 40px;
  background: #fff;
  box-shadow: 0 12px 40px #0003;
}
.workbench aside {
  width: 320px;
}
.workbench h2 {
  margin: 16px 0 4px;
  font: 13px/18px Inter-SemiBold;
}
.workbench button {
  margin: 0 6px 6px 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.notification {
  position: fixed;
  z-index: 10000;
  top: 6px;
  right: 72px;
  left: 72px;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: #222e;
  color: #fff;
  font: 12px/16px Inter-Medium;
  text-align: left;
  cursor: pointer;
}
.date-time-picker {
  padding: 12px;
  border: 1px solid #84978e;
  border-radius: 14px;
  font: 15px Inter-Regular;
}
