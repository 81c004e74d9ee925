html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

/* A phone draws no focus ring around text fields and no permanent scroll bars. */
input,
textarea {
  outline: none;
}

#root * {
  scrollbar-width: none;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.ttf');
}

/* The first family of react-native-web's system font stack. Without Inter the next one applies. */
@font-face {
  font-family: '-apple-system';
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: '-apple-system';
  font-weight: 500;
  src: local('Inter-Medium');
}

@font-face {
  font-family: '-apple-system';
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: '-apple-system';
  font-weight: 700;
  src: local('Inter-Bold');
}

/* The app's monospace family. */
@font-face {
  font-family: Menlo;
  font-weight: 400;
  src:
    local('JetBrainsMono-Regular'), local('Menlo-Regular'),
    local('DejaVuSansMono'), local('Consolas');
}

@font-face {
  font-family: Menlo;
  font-weight: 700;
  src:
    local('JetBrainsMono-Bold'), local('Menlo-Bold'),
    local('DejaVuSansMono-Bold'), local('Consolas-Bold');
}
