export { default } from "../components/App/RootLayout";
export { default as ErrorBoundary } from "../components/App/CrashScreen";

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };
