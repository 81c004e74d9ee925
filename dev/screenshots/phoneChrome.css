/* The parts of an iPhone's screen that the OS draws: status bar, home indicator and switches. */
:root {
  color-scheme: light dark;
}

html::before,
body::before,
body::after {
  position: fixed;
  z-index: 10000;
  color: light-dark(#000, #fff);
  pointer-events: none;
}

html::before,
body::before {
  top: 0;
  line-height: env(safe-area-inset-top);
}

html::before {
  content: '9:41';
  left: 9%;
  font-family: '-apple-system', sans-serif;
  font-size: 4vw;
  font-weight: 600;
}

/* The glyphs signal-cellular-3, wifi and battery. */
body::before {
  content: '\F08BE\F05A9\F0079';
  right: 7%;
  font-family: MaterialDesignIcons;
  font-size: 4.4vw;
  letter-spacing: 3px;
}

body::after {
  content: '';
  bottom: calc(env(safe-area-inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* react-native-web draws Switch in an old Material style. These rules give it the shape of the iOS control. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-of-type(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-of-type(2) {
    inset: 2px auto auto 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background-color: #fff !important;
    box-shadow: 0 2px 4px #0003;
  }

  &:has(:checked) > div:nth-of-type(2) {
    left: 22px !important;
  }
}
