@font-face {
  font-family: Rubik-Regular;
  src: url('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf');
}

@font-face {
  font-family: Rubik-Bold;
  src: url('@expo-google-fonts/rubik/700Bold/Rubik_700Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
