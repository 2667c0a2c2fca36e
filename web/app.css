@font-face {
  font-family: 'MaterialIcons';
  src: url('react-native-vector-icons/Fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/*
 * The stack hides covered screens with `display: none`. A FlashList there would measure its rows
 * as 0 high and then render all of them, so these screens keep their layout.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
