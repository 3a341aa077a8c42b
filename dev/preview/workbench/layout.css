@import '../fonts.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#ece4e1, #120d0b);
  --surface: light-dark(#ffffff, #241b18);
  --tile: light-dark(#f5ebe8, #352824);
  --border: light-dark(#e8d5d1, #45342f);
  --outline: light-dark(#a8928b, #7d6861);
  --text: light-dark(#2c1810, #f6ece9);
  --secondary-text: light-dark(#6b5650, #c2aca5);
  --primary: light-dark(#653228, #e8b4a6);
  --on-primary: light-dark(#ffffff, #2c1810);
  --warning: light-dark(#8a4b00, #f7c873);
  --warning-background: light-dark(#fef0d2, #3a2a0e);
  --destructive: light-dark(#b42318, #ff9d92);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Rubik-Regular,
    sans-serif;
}

.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100dvh;
  padding: 0 32px;
}

.phone {
  position: relative;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: hidden;
  border: 10px solid #17110f;
  border-radius: 54px;
  background: #17110f;
  box-shadow:
    0 0 0 2px #5a4d48,
    0 24px 60px #2c181055;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home bar, inside the safe-area insets. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.phone::before {
  top: 9px;
  width: 112px;
  height: 30px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8888;
}

.panel {
  flex: 0 1 700px;
  height: min(896px, 100dvh);
  padding: 16px 0;
  overflow-y: auto;
}

.workbench .panel-toggle {
  display: none;
}

@media (width < 840px) {
  .workbench {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .phone::before,
  .phone::after,
  [data-panel-open='false'] .panel {
    display: none;
  }

  .panel {
    position: fixed;
    inset: 0;
    height: auto;
    padding: 52px 16px 16px;
    background: var(--page);
  }

  .workbench .panel-toggle {
    display: block;
    position: fixed;
    top: 6px;
    left: 50%;
    z-index: 1;
    translate: -50%;
    min-height: 30px;
    border-radius: 15px;
    background: #000;
    color: #fff;
  }
}
