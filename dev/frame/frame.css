@font-face {
  font-family: 'PretendardJP-Regular';
  src: url('../../assets/fonts/PretendardJP-Regular.otf');
}
@font-face {
  font-family: 'PretendardJP-Medium';
  src: url('../../assets/fonts/PretendardJP-Medium.otf');
}
@font-face {
  font-family: 'PretendardJP-SemiBold';
  src: url('../../assets/fonts/PretendardJP-SemiBold.otf');
}
@font-face {
  font-family: 'PretendardJP-Bold';
  src: url('../../assets/fonts/PretendardJP-Bold.otf');
}

:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  background: light-dark(#eceef0, #0b0c0d);
}
#root {
  display: flex;
  height: 100dvh;
}
.phone {
  display: flex;
  flex: 1;
  overflow: clip;
}
/* Phones draw no focus ring around a text field. */
.phone :is(textarea, input) {
  outline: none;
}
/* A phone's multiline field grows with its text. */
.phone textarea {
  field-sizing: content;
}
/* Phones overlay their scroll bars. */
.phone * {
  scrollbar-width: none;
}
.panel {
  display: none;
}

@media (min-width: 1100px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 56px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px light-dark(#d5d8db, #34373c),
      0 18px 50px rgb(0 0 0 / 0.16);
  }
  .panel {
    display: block;
    width: 320px;
    max-height: 100dvh;
    overflow: auto;
    color: light-dark(#191b1d, #f1f2f4);
    font: 14px/20px 'PretendardJP-Regular';
  }
}

.panel h2 {
  margin: 20px 0 6px;
  font: 15px 'PretendardJP-SemiBold';
}
.panel p {
  margin: 6px 0;
  color: light-dark(#5a5e64, #aaaeb5);
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}
.panel :is(button, select) {
  padding: 5px 10px;
  border: 1px solid light-dark(#d5d8db, #34373c);
  border-radius: 8px;
  background: light-dark(#fff, #1f2124);
  font: inherit;
  cursor: pointer;
}
.panel select {
  width: 180px;
}
.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
}
