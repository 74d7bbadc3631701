@font-face {
  font-family: 'CMUSerif-Bold';
  src: url('../assets/fonts/CMUSerif-Bold.ttf');
}
@font-face {
  font-family: 'CMUSerif-Italic';
  src: url('../assets/fonts/CMUSerif-Italic.ttf');
}
@font-face {
  font-family: 'CMUSerif-Roman';
  src: url('../assets/fonts/CMUSerif-Roman.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Medium';
  src: url('../assets/fonts/IBMPlexMono-Medium.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../assets/fonts/IBMPlexMono-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-SemiBold';
  src: url('../assets/fonts/IBMPlexMono-SemiBold.ttf');
}
@font-face {
  font-family: 'Spectral-Regular';
  src: url('../assets/fonts/Spectral-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: light-dark(#fbfaf7, #0b0b0a);
  color: light-dark(#12110f, #f4f2ec);
  user-select: none;
}
#root {
  display: flex;
}
#loading {
  margin: auto;
  padding: 16px;
  text-align: center;
}
#loading h1 {
  margin: 0;
  font: 38px 'CMUSerif-Roman';
}
#progress {
  font: 12px 'IBMPlexMono-Regular';
  white-space: pre-wrap;
}
#phone {
  margin: auto;
  width: 390px;
  height: min(844px, 100vh - 2px);
  border: 1px solid light-dark(#b4b1a8, #4d4c48);
}
