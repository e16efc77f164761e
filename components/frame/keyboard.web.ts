// A browser makes room for its keyboard, and scrolls to the field, by itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from "react-native";
