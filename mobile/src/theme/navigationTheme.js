import { DarkTheme } from "@react-navigation/native";
import tokens from "./tokens.json";

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: tokens.accent,
    background: tokens.background,
    card: tokens.tabBar,
    text: tokens.strong,
    border: tokens.border,
    notification: tokens.accent,
  },
};
