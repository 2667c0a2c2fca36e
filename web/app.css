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
