@import '../fonts.css';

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

/* A phone shows no scrollbar track, no tap highlight and no focus ring around a text field. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* An empty field with dir="auto" is left to right, which misplaces a placeholder's punctuation. */
:placeholder-shown {
  direction: inherit;
}

/* Yoga lets a text field shrink to any width; CSS keeps it 20 characters wide by default. */
:where(input, textarea) {
  min-width: 0;
}

/*
 * react-native-safe-area-context measures an element padded with env(safe-area-inset-*), which a
 * page cannot set. These are the insets of a phone with a notch and a home bar.
 */
body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* The layout direction's sides, for emulateNativeText.js. Text has dir="auto" and is left out. */
[dir='ltr'],
[style*='direction: ltr']:not([dir]) {
  --start-side: left;
  --end-side: right;
}

[dir='rtl'],
[style*='direction: rtl']:not([dir]) {
  --start-side: right;
  --end-side: left;
}

/* A layer of its own, so that animations above the camera do not repaint its gradients. */
[data-testid='fake-camera'] {
  will-change: transform;
}
