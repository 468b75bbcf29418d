@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../../assets/fonts/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../../assets/fonts/IBMPlexSans-SemiBold.ttf');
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
}

/* React Native's defaults, which any class overrides. */
div,
span,
button,
table,
h1,
h2 {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  text-align: start;
  /* Figures have no kerning or ligatures, and looking for them slows the layout of every result. */
  font-kerning: none;
  font-variant-ligatures: none;
}

/* A change elsewhere then neither lays these out nor paints them again. */
[role='button'],
[role='img'],
[role='radiogroup'] {
  contain: content;
}

/* A quick second tap must neither select a label nor zoom the page. */
[role='button'],
[role='radio'] {
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
  -webkit-user-select: none;
}

/* A shade and not opacity, which would have the browser rebuild its layers for every key. */
:is([role='button'], [role='radio']):active:not([aria-disabled='true']) {
  background-image: linear-gradient(rgba(128, 128, 128, 0.3) 0 0);
}
