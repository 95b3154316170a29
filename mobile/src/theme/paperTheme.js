import { MD3DarkTheme } from "react-native-paper";
import tokens from "./tokens.json";

const raised = Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, tokens.surface]));

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: tokens.accent,
    onPrimary: tokens.background,
    primaryContainer: tokens.accent,
    onPrimaryContainer: tokens.background,
    secondary: tokens.normal,
    secondaryContainer: tokens.accent,
    onSecondaryContainer: tokens.background,
    background: tokens.background,
    onBackground: tokens.strong,
    surface: tokens.surface,
    onSurface: tokens.strong,
    surfaceVariant: tokens.border,
    onSurfaceVariant: tokens.quiet,
    outline: tokens.border,
    outlineVariant: tokens.border,
    error: tokens.error,
    onError: tokens.background,
    inverseSurface: tokens.avatar,
    inverseOnSurface: tokens.strong,
    inversePrimary: tokens.accent,
    backdrop: tokens.scrim,
    elevation: { level0: "transparent", ...raised },
  },
};
